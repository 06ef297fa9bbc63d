import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { Column, Row, Skeleton } from '../ui';

export function DeckSkeleton() {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      fill
      gap={20}
      style={styles.deck}
    >
      <Skeleton height="82%" radius={radii.sheet} />
      <Row justify="center" gap={28}>
        <Skeleton width={68} height={68} radius={radii.pill} />
        <Skeleton width={68} height={68} radius={radii.pill} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  deck: { overflow: 'hidden', padding: 16 },
});
