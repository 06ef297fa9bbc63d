import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../theme';

/** A row that is fixed below a screen's content and holds its main action. */
export function BottomBar({ children }) {
  const styles = useStyles();
  return <View style={[styles.bar, { paddingBottom: useBottomInset() + 12 }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
