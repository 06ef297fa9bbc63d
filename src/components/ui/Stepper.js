import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** `label` names the value in the buttons' accessibility labels. */
export function Stepper({ label, value, minimum, maximum, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <IconButton
        variant="tint"
        icon="remove"
        label={t('decrease', { label })}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="cardTitle" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="tint"
        icon="add"
        label={t('increase', { label })}
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});
