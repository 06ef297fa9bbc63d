import { useTranslation } from 'react-i18next';
import { showListingPreview } from '../../modals/ListingPreviewModal';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getListingTypeName, getLocalityName } from '../../utils/listingText';
import { Badge, Button, Text } from '../ui';
import { ListingChanges } from './ListingChanges';
import { ReviewCard } from './ReviewCard';
import { ReviewQueue } from './ReviewQueue';

function RevisionCard({ revision: { id, owner, details, previousDetails, createdAt } }) {
  const { t } = useTranslation('moderation');
  return (
    <ReviewCard
      item={{ queue: 'revisions', itemId: id }}
      images={details.photos.map(({ url }) => url)}
      title={details.name}
      subtitle={joinDetails(
        getListingTypeName(details),
        getLocalityName(details),
        owner.displayName,
        formatTimeAgo(createdAt),
      )}
      badge={
        previousDetails ? <Badge label={t('edit')} /> : <Badge tone="warning" label={t('new')} />
      }
    >
      {previousDetails && <ListingChanges previousDetails={previousDetails} details={details} />}
      {!previousDetails && details.description !== '' && (
        <Text numberOfLines={3}>{details.description}</Text>
      )}
      <Button
        variant="link"
        label={t('allDetails')}
        style={{ marginVertical: -8 }}
        onPress={() => showListingPreview(details)}
      />
    </ReviewCard>
  );
}

export function ListingQueue() {
  return (
    <ReviewQueue
      queue="revisions"
      renderItem={(revision) => <RevisionCard revision={revision} />}
    />
  );
}
