import { StyleSheet } from 'react-native';
import { Row, WriteButton } from '../ui';

/** A refusing and an accepting button, side by side. */
export function DecisionButtons({ rejectLabel, acceptLabel, isAccepting, onReject, onAccept }) {
  return (
    <Row>
      <WriteButton
        isCompact
        variant="secondary"
        label={rejectLabel}
        disabled={isAccepting}
        style={styles.button}
        onPress={onReject}
      />
      <WriteButton
        isCompact
        label={acceptLabel}
        isBusy={isAccepting}
        style={styles.button}
        onPress={onAccept}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
