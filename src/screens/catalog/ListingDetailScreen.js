import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListingActionBar } from '../../components/bookings/ListingActionBar';
import { ListingOffers } from '../../components/bookings/ListingOffers';
import { ClaimPrompt } from '../../components/business/ClaimPrompt';
import { ListingActions } from '../../components/catalog/ListingActions';
import { ListingHeading } from '../../components/catalog/ListingHeading';
import { ListingLocationCard } from '../../components/catalog/ListingLocationCard';
import { ListingTopActions } from '../../components/catalog/ListingTopActions';
import { WeeklyHours } from '../../components/catalog/WeeklyHours';
import { PhotoPager } from '../../components/media/PhotoPager';
import { LatestTips } from '../../components/tips/LatestTips';
import { CoverQueryView, CoverScreen, ExpandableText, Notice, Section } from '../../components/ui';
import { useListing } from '../../hooks/catalog/useListings';
import { useMarkFavoriteSeen } from '../../hooks/favorites/useFavorites';
import { getListingArtwork } from '../../utils/artwork';
import { hasOffers } from '../../utils/bookingRules';

function ListingDetail({ listing, onRefresh }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  useMarkFavoriteSeen({
    targetType: 'listing',
    targetId: listing.id,
    updatedAt: listing.updatedAt,
  });

  return (
    <CoverScreen
      title={listing.displayName}
      cover={<PhotoPager photos={listing.photos} illustration={getListingArtwork(listing)} />}
      actions={<ListingTopActions listing={listing} />}
      footer={listing.ownerId && <ListingActionBar listing={listing} />}
      onRefresh={onRefresh}
    >
      <ListingHeading listing={listing} />
      <ListingActions listing={listing} />
      <ExpandableText text={listing.description} />
      <ListingLocationCard listing={listing} />
      {hasOffers(listing) && <ListingOffers listing={listing} />}
      {listing.permitNumber && (
        <Notice
          icon="ribbon-outline"
          text={t('business:permit', { number: listing.permitNumber })}
        />
      )}
      <Section title={t('hours.title')}>
        <WeeklyHours hours={listing.hours} />
      </Section>
      <LatestTips
        title={t('tips:title')}
        listingId={listing.id}
        onSeeAll={() => navigation.navigate('ListingTips', { listingId: listing.id })}
      />
      {!listing.ownerId && <ClaimPrompt listingId={listing.id} />}
      {listing.attribution && <Notice text={t('source', { source: listing.attribution })} />}
    </CoverScreen>
  );
}

export function ListingDetailScreen({ route }) {
  const { t } = useTranslation('catalog');
  const query = useListing(route.params.listingId);
  return (
    <CoverQueryView query={query} title={t('place')}>
      {(listing) => <ListingDetail listing={listing} onRefresh={query.refetch} />}
    </CoverQueryView>
  );
}
