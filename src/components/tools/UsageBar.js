import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../theme';

/** A decorative bar that is filled to `ratio`, from 0 to 1. The text beside it gives the figures. */
export function UsageBar({ ratio, color = 'brand' }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.neutralTint }]}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(ratio, 1) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
