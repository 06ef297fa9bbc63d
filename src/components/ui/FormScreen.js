import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useKeyboardOffset } from '../../hooks/useBottomInset';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { BottomBar } from './BottomBar';
import { Column } from './Column';
import { Screen } from './Screen';
import { WriteButton } from './WriteButton';

// The height of the submit bar plus room for a field's error.
const FOCUSED_FIELD_OFFSET = 130;

/**
 * A Screen whose submit button stays above the keyboard. Leaving with `isDirty` input asks first.
 * Navigating from a mutation's `onSuccess` does not ask, since `isBusy` is still true there.
 * @param {{ summary?: React.ReactNode }} props `summary` is shown beside the submit button.
 */
export function FormScreen({
  submitLabel,
  onSubmit,
  isBusy = false,
  isDirty = false,
  isSubmitDisabled,
  summary,
  scrollRef,
  children,
  ...screenProps
}) {
  const keyboardOffset = useKeyboardOffset();
  useDiscardConfirmation(isDirty && !isBusy);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: keyboardOffset }}>
        <BottomBar>
          {summary && <Column fill>{summary}</Column>}
          <WriteButton
            label={submitLabel}
            isBusy={isBusy}
            disabled={isSubmitDisabled}
            style={styles.submit}
            onPress={onSubmit}
          />
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: 16 },
  submit: { flex: 1 },
});
