import { StyleSheet } from 'react-native';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** Puts a label above a form control, and its error or hint below it. */
export function Field({ label, error, hint, counter, children, style }) {
  const message = error ?? hint;
  return (
    <Column gap={6} style={style}>
      {label && (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(message || counter) && (
        <Row align="flex-start">
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            style={styles.message}
          >
            {message}
          </Text>
          <Text variant="caption" color="textMuted">
            {counter}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
