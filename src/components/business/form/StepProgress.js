import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../../theme';
import { Column, Row, Text } from '../../ui';

export function StepProgress({ stepIndex, stepCount }) {
  const { t } = useTranslation('business');
  const styles = useStyles();
  return (
    <Column gap={6}>
      <Text aria-live="polite" variant="captionStrong" color="onHeader">
        {t('form.progress', { number: stepIndex + 1, total: stepCount })}
      </Text>
      <Row gap={4}>
        {Array.from({ length: stepCount }, (_value, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.headerControl },
  reached: { backgroundColor: colors.selected },
}));
