import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createThemedStyles, radii, shadows } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

function ToastMessage({ icon, color, message }) {
  const styles = useStyles();
  return (
    <Row role="alert" gap={10} style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon="checkmark-circle" color="success" message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon="alert-circle" color="danger" message={text1} />,
};

// Toasts appear below the title bar, so that they never cover the back button.
const TITLE_BAR_HEIGHT = 64;

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + TITLE_BAR_HEIGHT} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
