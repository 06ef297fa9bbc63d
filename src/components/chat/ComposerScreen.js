import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { Screen } from '../ui';

/** A Screen that shrinks above the keyboard, for a list with a TextComposer below it. */
export function ComposerScreen(props) {
  // The keyboard covers the safe area, for which the composer already has padding.
  const keyboardOffset = -useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
