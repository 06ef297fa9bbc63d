import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getListingArtwork } from '../../utils/artwork';
import { describeListing } from '../../utils/listingText';
import { Badge, Row, StatusBadge, Text, ThumbnailCard } from '../ui';

export function OwnedListingCard({ listing }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const { details, requestCount } = listing;
  const hasOlderPublicVersion =
    listing.isPublished && !listing.isHidden && listing.status !== 'approved';

  return (
    <ThumbnailCard
      image={details.photos[0]?.thumbUrl ?? getListingArtwork(details)}
      title={details.name}
      onPress={() => navigation.navigate('MyListing', { listingId: listing.id })}
    >
      <Text variant="caption" color="textMuted">
        {describeListing(details)}
      </Text>
      <Row wrap gap={6}>
        <StatusBadge namespace="business" status={listing.status} />
        {hasOlderPublicVersion && <Badge tone="neutral" label={t('stillPublic')} />}
        {requestCount > 0 && (
          <Badge
            tone="warning"
            icon="notifications"
            label={t('requestCount', { count: requestCount })}
          />
        )}
      </Row>
      {listing.status === 'rejected' && (
        <Text variant="caption" color="danger" numberOfLines={2}>
          {listing.rejectReason}
        </Text>
      )}
    </ThumbnailCard>
  );
}
