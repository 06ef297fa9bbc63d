import { StyleSheet } from 'react-native';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** A titled block. `action` is a link Button beside the title. */
export function Section({ title, action, children }) {
  return (
    <Column gap={10}>
      <Row style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action && <Column style={styles.action}>{action}</Column>}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4 },
  title: { flex: 1 },
  action: { marginVertical: -9 },
});
