import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Text } from './Text';

const MAX_COUNT = 99;

export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="small" color="white" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
}));
