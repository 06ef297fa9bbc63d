import { StyleSheet } from 'react-native';
import { radii, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A line of explanation. With a `tone` (see Badge), it is a tinted box. */
export function Notice({ icon = 'information-circle-outline', tone, text }) {
  const colors = useColors();
  const color = tone ?? 'textMuted';
  return (
    <Row
      align="flex-start"
      style={tone && [styles.box, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: 12, borderRadius: radii.control },
  text: { flex: 1 },
});
