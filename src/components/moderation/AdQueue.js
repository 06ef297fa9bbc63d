import { useTranslation } from 'react-i18next';
import { describeAd, formatAdPrice } from '../../utils/adText';
import { formatTimeAgo } from '../../utils/dates';
import { formatPhone, joinDetails } from '../../utils/format';
import { Badge, Fact, Text } from '../ui';
import { ReviewCard } from './ReviewCard';
import { ReviewQueue } from './ReviewQueue';

function PendingAdCard({ ad }) {
  const { t } = useTranslation('business');
  return (
    <ReviewCard
      item={{ queue: 'ads', itemId: ad.id, approvalInput: { version: ad.version } }}
      images={ad.photos.map(({ url }) => url)}
      title={ad.title}
      subtitle={joinDetails(describeAd(ad), ad.author.displayName, formatTimeAgo(ad.submittedAt))}
      badge={<Badge label={formatAdPrice(ad)} />}
    >
      {ad.description !== '' && <Text>{ad.description}</Text>}
      <Fact label={t('fields.phone')} value={ad.phone && formatPhone(ad.phone)} />
    </ReviewCard>
  );
}

export function AdQueue() {
  return <ReviewQueue queue="ads" renderItem={(ad) => <PendingAdCard ad={ad} />} />;
}
