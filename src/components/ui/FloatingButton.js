import { StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { radii, shadows } from '../../theme';
import { Button } from './Button';

/** A pill above the bottom of a list. Pass `as={WriteButton}` for a write action. */
export function FloatingButton({ as: ButtonComponent = Button, isCentered = false, ...props }) {
  const bottom = useBottomInset() + 16;
  return (
    <ButtonComponent
      {...props}
      style={[styles.button, isCentered ? styles.center : styles.right, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  center: { alignSelf: 'center' },
  right: { right: 16 },
});
