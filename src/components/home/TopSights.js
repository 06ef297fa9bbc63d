import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getListingThumbnail } from '../../utils/artwork';
import { describeListing } from '../../utils/listingText';
import { CoverCard } from '../ui';
import { CarouselSection } from './CarouselSection';

export function TopSights({ listings }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <CarouselSection
      title={t('topSights')}
      onSeeAll={() => navigation.navigate('ListingList', { category: 'entertainment' })}
    >
      {listings.map((listing) => (
        <CoverCard
          key={listing.id}
          image={getListingThumbnail(listing)}
          title={listing.displayName}
          subtitle={describeListing(listing)}
          onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
        />
      ))}
    </CarouselSection>
  );
}
