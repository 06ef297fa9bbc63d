import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A round icon with a label below it, for a detail screen's row of actions. */
export function RoundAction({ icon, label, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.action} {...props}>
      <View style={styles.circle}>
        <Icon name={icon} color="primary" />
      </View>
      <Text variant="small" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: { flex: 1, alignItems: 'center', gap: 6 },
  circle: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
