import { View } from 'react-native';
import { createThemedStyles, radii, shadows } from '../../theme';
import { formatPrice } from '../../utils/format';
import { Text } from '../ui';

/** The marker of a stay or rental that has a price. */
export function PricePin({ price, isSelected }) {
  const styles = useStyles();

  return (
    // Android clips a marker to its view, so the padding leaves room for the shadow.
    <View style={styles.frame}>
      <View style={[styles.pin, isSelected && styles.selected]}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'onSelected' : 'text'}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {formatPrice(Math.ceil(price))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: 7 },
  pin: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.selected,
    backgroundColor: colors.surface,
    boxShadow: shadows.pin,
  },
  selected: { backgroundColor: colors.selected },
}));
