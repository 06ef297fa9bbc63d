import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, typography } from '../../theme';
import { formatAdPrice } from '../../utils/adText';
import { formatTimeAgo } from '../../utils/dates';
import { Card, Column, Row, Skeleton, Text } from '../ui';
import { AdImage } from './AdImage';

const SKELETON_CARD_COUNT = 6;

export function AdCard({ ad }) {
  const navigation = useNavigation();
  // Every title takes two lines, so the cards of a row have the same height.
  const titleHeight = 2 * typography.label.lineHeight * useWindowDimensions().fontScale;
  return (
    <Card isPadded={false} onPress={() => navigation.navigate('AdDetail', { adId: ad.id })}>
      <AdImage ad={ad} style={styles.image} />
      <Column gap={1} style={styles.details}>
        <Text variant="cardTitle" numberOfLines={1}>
          {formatAdPrice(ad)}
        </Text>
        <Text variant="label" numberOfLines={2} style={{ minHeight: titleHeight }}>
          {ad.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTimeAgo(ad.publishedAt)}
        </Text>
      </Column>
    </Card>
  );
}

export function AdGridSkeleton() {
  const { t } = useTranslation();
  return (
    <Row accessible role="progressbar" aria-label={t('loading')} wrap gap={12} style={styles.grid}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_value, index) => (
        <Skeleton key={index} width="45%" height={240} radius={radii.card} style={styles.cell} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.25 },
  details: { padding: 12 },
  grid: { paddingHorizontal: 16, paddingTop: 12 },
  cell: { flexGrow: 1 },
});
