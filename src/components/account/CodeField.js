import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Field, Row, Text } from '../ui';

export const CODE_LENGTH = 6;

/** Six boxes under one transparent input, so that autofill and paste work as in a plain field. */
export function CodeField({ value, onChange, error }) {
  const { t } = useTranslation('account');
  const styles = useStyles();

  function changeText(text) {
    const digits = text.replace(/\D/g, '');
    // Typing, paste and autofill append to a refused code. The appended digits replace it.
    const startIndex =
      error && value.length === CODE_LENGTH && digits.length > CODE_LENGTH ? CODE_LENGTH : 0;
    onChange(digits.slice(startIndex, startIndex + CODE_LENGTH));
  }

  return (
    <Field error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_value, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.current,
                error && styles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('code.label')}
          value={value}
          onChangeText={changeText}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent },
}));
