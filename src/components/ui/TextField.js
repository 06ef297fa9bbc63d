import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, radii, typography, useColors } from '../../theme';
import { Field } from './Field';

export function TextField({
  label,
  error,
  hint,
  counter,
  leading,
  multiline,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} error={error} hint={hint} counter={counter} style={style}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          multiline={multiline}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
}));
