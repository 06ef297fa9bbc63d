import { fireEvent, render, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import * as SecureStore from 'expo-secure-store';
import { createRef } from 'react';
import { Appearance, Platform } from 'react-native';
import { nativeAdapters } from '../../src/device';
import '../../src/locales/i18n';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasIosGoogleMapsKey: true } } }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('NativeMapView', props);
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
});

const { MapView, DateTimePicker, calendar, secureStore } = nativeAdapters;
const REGION = { lat: 41, lng: 29, latDelta: 0.2, lngDelta: 0.1 };
const NATIVE_REGION = { latitude: 41, longitude: 29, latitudeDelta: 0.2, longitudeDelta: 0.1 };

afterEach(() => jest.restoreAllMocks());

describe('MapView', () => {
  it('opens Google Maps at the initial region', () => {
    render(<MapView initialRegion={REGION} />);

    expect(screen.root.props).toMatchObject({ provider: 'google', initialRegion: NATIVE_REGION });
  });

  it('reports the region after a gesture', () => {
    const onRegionChange = jest.fn();
    render(<MapView initialRegion={REGION} onRegionChange={onRegionChange} />);

    fireEvent(screen.root, 'regionChangeComplete', NATIVE_REGION);

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  it('animates to a region', () => {
    const ref = createRef();
    render(<MapView ref={ref} initialRegion={REGION} />);

    ref.current.showRegion(REGION);

    expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION);
  });

  it('reports a press on a labelled marker', () => {
    const onPress = jest.fn();
    render(
      <MapView
        initialRegion={REGION}
        markers={[{ key: '1', lat: 41, lng: 29, label: 'Hotel', onPress }]}
      />,
    );

    fireEvent.press(screen.getByLabelText('Hotel'));

    expect(onPress).toHaveBeenCalled();
  });
});

describe('DateTimePicker', () => {
  const chosenDate = new Date('2027-07-10T09:00:00Z');

  function chooseDate(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    const onClose = jest.fn();
    render(<DateTimePicker title="Date" mode="date" value={new Date()} onClose={onClose} />);
    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, chosenDate);
    return onClose;
  }

  it('closes with the value of the Android dialog', () => {
    expect(chooseDate('android')).toHaveBeenCalledWith(chosenDate);
  });

  it('closes with the value of the iOS spinner after Done', () => {
    const onClose = chooseDate('ios');

    fireEvent.press(screen.getByLabelText('Done'));

    expect(onClose.mock.calls).toEqual([[chosenDate]]);
  });
});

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

describe('secureStore', () => {
  it('stores a value so that a locked phone can read it', async () => {
    await secureStore.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });
});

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
