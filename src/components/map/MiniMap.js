import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { createRegion, MAP_SPANS } from '../../utils/geo';
import { Touchable } from '../ui';
import { MapPin } from './MapPin';

/** A still map with one pin that acts as a button. */
export function MiniMap({ point: { lat, lng }, icon, color, label, onPress }) {
  const { MapView } = useDevice();
  const marker = { key: 'pin', lat, lng, label, element: <MapPin icon={icon} color={color} /> };

  return (
    <Touchable aria-label={label} onPress={onPress}>
      <View aria-hidden style={styles.frame}>
        <MapView
          key={`${lat},${lng}`}
          isInteractive={false}
          initialRegion={createRegion(marker, MAP_SPANS.street)}
          markers={[marker]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { height: 132, pointerEvents: 'none' },
});
