import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

/** A tinted block that groups details inside a card. */
export function InsetBox({ children }) {
  const styles = useStyles();
  return <View style={styles.box}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  box: { gap: 8, padding: 12, borderRadius: radii.control, backgroundColor: colors.background },
}));
