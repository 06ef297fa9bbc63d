import { StyleSheet, View } from 'react-native';
import { accents, getTint } from '../../theme';
import { Icon } from './Icon';

/** An icon on a tint of its accent `color`. */
export function IconTile({ icon, color = accents.teal, size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.31 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
