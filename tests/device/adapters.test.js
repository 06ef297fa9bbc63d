import { Appearance } from 'react-native';
import { nativeAdapters } from '../../src/device';

jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

describe('setAppearance', () => {
  it('returns control to the system', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

    nativeAdapters.setAppearance('system');

    expect(setColorScheme).toHaveBeenCalledWith('unspecified');
  });
});

describe('createFilePart', () => {
  it('describes a file as React Native’s FormData expects', async () => {
    const part = await nativeAdapters.createFilePart({
      uri: 'file:///cache/a.jpg',
      mimeType: 'image/jpeg',
    });

    expect(part).toEqual({ uri: 'file:///cache/a.jpg', type: 'image/jpeg', name: 'a.jpg' });
  });
});
