import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { Icon, Row, Text } from '../ui';

export function Rating({ listing: { ratingAvg, ratingCount } }) {
  const { t } = useTranslation();
  if (ratingCount === 0) {
    return null;
  }
  const rating = formatNumber(ratingAvg, 1);
  return (
    <Row gap={4} role="img" aria-label={t('catalog:ratingLabel', { rating, count: ratingCount })}>
      <Icon name="star" size={14} color="rating" />
      <Text variant="captionStrong">{rating}</Text>
      <Text variant="caption" color="textMuted">{`(${formatNumber(ratingCount)})`}</Text>
    </Row>
  );
}
