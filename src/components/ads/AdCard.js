import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { formatAdPrice } from '../../utils/adText';
import { formatTimeAgo } from '../../utils/dates';
import { Card, Column, Row, Skeleton, Text } from '../ui';
import { AdImage } from './AdImage';

const SKELETON_CARD_COUNT = 6;

export function AdCard({ ad }) {
  const navigation = useNavigation();
  return (
    <Card isPadded={false} onPress={() => navigation.navigate('AdDetail', { adId: ad.id })}>
      <AdImage ad={ad} style={styles.image} />
      <Column gap={1} style={styles.details}>
        <Text variant="cardTitle" numberOfLines={1}>
          {formatAdPrice(ad)}
        </Text>
        <Text variant="label" numberOfLines={1}>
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
        <Skeleton key={index} width="45%" height={210} radius={radii.card} style={styles.cell} />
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
