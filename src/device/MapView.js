import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useIsDarkMode } from '../theme';

const MARKER_RENDER_MS = 500;

/**
 * @typedef {{ lat: number, lng: number, latDelta: number, lngDelta: number }} Region
 * @typedef {{ key: string, lat: number, lng: number, label: string, element: JSX.Element,
 *   onPress?: () => void }} MapMarker A marker is redrawn only when its `key` changes.
 */

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertFromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

function ViewMarker({ marker }) {
  // Tracking redraws the marker's bitmap on every frame, so it ends once the view has rendered.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={marker.label}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      onPress={marker.onPress}
    >
      {marker.element}
    </Marker>
  );
}

/**
 * `ref.showRegion(region)` moves the map.
 * @param {{ initialRegion: Region, markers?: MapMarker[], isInteractive?: boolean,
 *   onRegionChange?: (region: Region) => void, onPress?: () => void }} props
 */
export function MapView({
  ref,
  initialRegion,
  markers = [],
  isInteractive = true,
  onRegionChange,
  onPress,
  style,
}) {
  const mapRef = useRef(null);
  const appearance = useIsDarkMode() ? 'dark' : 'light';
  // An iOS build without a key does not contain Google Maps, and shows Apple Maps.
  const hasGoogleMaps = Platform.OS === 'android' || Constants.expoConfig.extra.hasIosGoogleMapsKey;

  useImperativeHandle(ref, () => ({
    showRegion: (region) => mapRef.current.animateToRegion(convertToNativeRegion(region)),
  }));

  return (
    <NativeMapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={appearance}
      ref={mapRef}
      style={style}
      provider={hasGoogleMaps ? PROVIDER_GOOGLE : undefined}
      initialRegion={convertToNativeRegion(initialRegion)}
      userInterfaceStyle={appearance}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onRegionChange?.(convertFromNativeRegion(region))}
      onPress={() => onPress?.()}
    >
      {markers.map((marker) => (
        <ViewMarker key={marker.key} marker={marker} />
      ))}
    </NativeMapView>
  );
}
