import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles, MIN_TOUCH_SIZE, typography, useColors } from '../../theme';
import { createLengthRules } from '../../utils/forms';
import { BottomBar, Field, IconButton, Row } from '../ui';

/** The input bar of a thread or of a post's comments. `limits` is an entry of LIMITS. */
export function TextComposer({
  inputRef,
  label,
  limits,
  text,
  leading,
  isBusy = false,
  onChangeText,
  onSend,
}) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const colors = useColors();
  const isOffline = useIsOffline();
  const validationResult = createLengthRules(limits).validate(text);
  const isValid = validationResult === true;

  return (
    <BottomBar>
      <Field
        error={isValid || text.trim() === '' ? undefined : validationResult}
        style={styles.field}
      >
        <Row align="flex-end">
          {leading}
          <TextInput
            ref={inputRef}
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.textMuted}
            multiline
            maxFontSizeMultiplier={1.3}
            value={text}
            onChangeText={onChangeText}
            style={[styles.input, text === '' && styles.emptyInput]}
          />
          <IconButton
            variant="brand"
            icon="arrow-up"
            label={t('send')}
            disabled={!isValid || isOffline || isBusy}
            onPress={onSend}
          />
        </Row>
      </Field>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flex: 1 },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 130,
    paddingHorizontal: 16,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.background,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  emptyInput: { height: MIN_TOUCH_SIZE },
}));
