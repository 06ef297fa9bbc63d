import { View } from 'react-native';
import { createThemedStyles, radii, shadows } from '../../theme';
import { Icon, Text } from '../ui';

function formatCount(count) {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** A round marker: an `icon` on `color`, or the `count` of a cluster. */
export function MapPin({ icon, color, count, isSelected = false }) {
  const styles = useStyles();
  return (
    // Android clips a marker to its view, so the padding leaves room for the shadow.
    <View style={styles.frame}>
      {count ? (
        <View style={[styles.pin, styles.cluster]}>
          <Text variant="captionStrong" color="onSelected" allowFontScaling={false}>
            {formatCount(count)}
          </Text>
        </View>
      ) : (
        <View style={[styles.pin, isSelected && styles.selected, { backgroundColor: color }]}>
          <Icon name={icon} size={isSelected ? 24 : 16} color="white" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: 5 },
  pin: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    boxShadow: shadows.pin,
  },
  cluster: { width: 42, height: 42, backgroundColor: colors.selected },
  selected: { width: 50, height: 50, borderWidth: 3 },
}));
