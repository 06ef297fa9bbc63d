import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  icon,
  iconColor = 'primary',
  trailingIcon,
  isSelected = false,
  ...props
}) {
  const styles = useStyles();
  const textColor = isSelected ? 'onSelected' : 'text';

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      style={styles.touchArea}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? textColor : iconColor} />}
        <Text variant="label" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={textColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { flexShrink: 1 },
  touchArea: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
