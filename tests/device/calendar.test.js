import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../../src/device/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

describe('calendar', () => {
  it.each([
    ['17.0', 1],
    ['16.4', 0],
  ])(
    'without calendar access on iOS %s, opens the editor %i times',
    async (version, expectedCount) => {
      jest.replaceProperty(Platform, 'OS', 'ios');
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
      requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

      await calendar.addEvent({ title: 'Concert' });

      expect(createEventInCalendarAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
