import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { MapView } from '../../src/device/MapView';
import { usePreferencesStore } from '../../src/stores/preferencesStore';

const mockAnimateToRegion = jest.fn();
const mockCreateMap = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasIosGoogleMapsKey: true } } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle, useState } = require('react');
  function MockMapView({ ref, ...props }) {
    useState(() => mockCreateMap(props.userInterfaceStyle));
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('NativeMapView', props);
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
});

const REGION = { lat: 41, lng: 29, latDelta: 0.2, lngDelta: 0.1 };
const NATIVE_REGION = { latitude: 41, longitude: 29, latitudeDelta: 0.2, longitudeDelta: 0.1 };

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

  it('creates a new map when the appearance changes', async () => {
    render(<MapView initialRegion={REGION} />);

    await act(() => usePreferencesStore.setState({ appearance: 'dark' }));

    expect(mockCreateMap.mock.calls).toEqual([['light'], ['dark']]);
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
