import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const calendar = {
  /**
   * Opens the system's event editor with `event` filled in.
   * @param {{ title: string, startDate: Date, endDate: Date, allDay?: boolean, location?: string, notes?: string }} event
   * @returns {Promise<boolean>} False if the user denied calendar access.
   */
  async addEvent(event) {
    const needsPermission =
      Platform.OS === 'ios' &&
      parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
      return false;
    }
    await createEventInCalendarAsync(event);
    return true;
  },
};
