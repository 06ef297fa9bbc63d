import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useColors } from '../../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  selected: { background: 'selected', foreground: 'onSelected' },
  surface: { background: 'surface', foreground: 'primary' },
  link: { background: 'transparent', foreground: 'primary' },
};
const DISABLED_COLORS = { background: 'border', foreground: 'textMuted' };

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...props
}) {
  const colors = useColors();
  const isLink = variant === 'link';
  // A disabled button stays opaque, so that it is readable above a list or a photo.
  const isGreyedOut = disabled && !isLink;
  const { background, foreground } = isGreyedOut ? DISABLED_COLORS : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={disabled && isLink}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLink && styles.link,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={foreground} />}
      <Text
        variant={isCompact || isLink ? 'bodyStrong' : 'cardTitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
