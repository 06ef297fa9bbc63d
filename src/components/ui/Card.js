import { View } from 'react-native';
import { createThemedStyles, radii, shadows } from '../../theme';
import { Touchable } from './Touchable';

/** A rounded surface. With `onPress`, it is one button and must contain no other control. */
export function Card({ isPadded = true, onPress, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: 14, gap: 12 },
}));
