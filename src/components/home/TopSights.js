import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/catalog/useArea';
import { useListings } from '../../hooks/catalog/useListings';
import { radii } from '../../theme';
import { getListingThumbnail } from '../../utils/artwork';
import { describeListing } from '../../utils/listingText';
import {
  Button,
  Carousel,
  COVER_CARD_SIZE,
  CoverCard,
  InlineQueryView,
  Section,
  Skeleton,
} from '../ui';

const category = 'entertainment';

export function TopSights() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city, district } = useArea();
  const query = useListings({ city, district, category, limit: 8 });

  if (query.data?.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('home:topSights')}
      action={
        <Button
          variant="link"
          label={t('seeAll')}
          onPress={() => navigation.navigate('ListingList', { category })}
        />
      }
    >
      <InlineQueryView
        query={query}
        skeleton={<Skeleton height={COVER_CARD_SIZE.height} radius={radii.card} />}
      >
        {(listings) => (
          <Carousel>
            {listings.map((listing) => (
              <CoverCard
                key={listing.id}
                image={getListingThumbnail(listing)}
                title={listing.displayName}
                subtitle={describeListing(listing)}
                onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
              />
            ))}
          </Carousel>
        )}
      </InlineQueryView>
    </Section>
  );
}
