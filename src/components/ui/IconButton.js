import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useColors } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'textMuted' },
  header: { background: 'transparent', foreground: 'onHeader' },
  surface: { background: 'surface', foreground: 'text' },
  overlay: { background: 'scrim', foreground: 'white' },
  tint: { background: 'primaryTint', foreground: 'primary' },
  brand: { background: 'brand', foreground: 'onBrand' },
};

/** `label` is required: it is all that a screen reader announces. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = 23,
  badgeCount,
  style,
  ...props
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? foreground} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: -2, right: -2 },
});
