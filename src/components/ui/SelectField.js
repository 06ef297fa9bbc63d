import { createThemedStyles, radii } from '../../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that shows `value` and opens a picker when pressed. */
export function SelectField({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  error,
  hint,
  style,
  ...props
}) {
  const styles = useStyles();
  const text = value || placeholder;

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[styles.box, error && styles.invalid]}
        {...props}
      >
        <Text variant="input" color={value ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} size={20} color="primary" />
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 53,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
