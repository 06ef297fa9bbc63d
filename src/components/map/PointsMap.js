import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { MAP_SPANS } from '../../utils/geo';
import { MapPin } from './MapPin';

const MARGIN_FACTOR = 2.2;

function fitRange(values) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return [(minimum + maximum) / 2, Math.max((maximum - minimum) * MARGIN_FACTOR, MAP_SPANS.street)];
}

/**
 * A still, decorative map that fits its pins.
 * @param {{ points: { lat: number, lng: number, icon: string, color: string }[] }} props
 */
export function PointsMap({ points, style }) {
  const { MapView } = useDevice();
  const [lat, latDelta] = fitRange(points.map((point) => point.lat));
  const [lng, lngDelta] = fitRange(points.map((point) => point.lng));
  const markers = points.map(({ icon, color, ...point }) => ({
    ...point,
    key: icon,
    element: <MapPin icon={icon} color={color} />,
  }));

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <MapView
        key={`${lat},${lng}`}
        isInteractive={false}
        initialRegion={{ lat, lng, latDelta, lngDelta }}
        markers={markers}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
