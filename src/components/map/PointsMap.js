import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { fitRegion } from '../../utils/geo';
import { MapPin } from './MapPin';

const MARGIN_FACTOR = 2.2;

/**
 * A still, decorative map that fits its pins.
 * @param {{ points: { lat: number, lng: number, icon: string, color: string }[] }} props
 */
export function PointsMap({ points, style }) {
  const { MapView } = useDevice();
  const region = fitRegion(points, MARGIN_FACTOR);
  const markers = points.map(({ icon, color, ...point }) => ({
    ...point,
    key: icon,
    element: <MapPin icon={icon} color={color} />,
  }));

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <MapView
        key={`${region.lat},${region.lng}`}
        isInteractive={false}
        initialRegion={region}
        markers={markers}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
