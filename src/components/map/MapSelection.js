import { useWindowDimensions } from 'react-native';
import { useListing, useListings } from '../../hooks/catalog/useListings';
import { ListingCard } from '../catalog/ListingCard';
import { Carousel, InlineQueryView, SkeletonList } from '../ui';

const MAX_CARD_COUNT = 100;
const skeleton = <SkeletonList shape="thumbnail" count={1} isPadded={false} />;

/** With stay filters, the marker has the price of the matching offers. */
function PinCard({ marker: { listingId, minPrice } }) {
  return (
    <InlineQueryView query={useListing(listingId)} skeleton={skeleton}>
      {(listing) => (
        <ListingCard listing={{ ...listing, minPrice: minPrice ?? listing.minPrice }} />
      )}
    </InlineQueryView>
  );
}

function ClusterCards({ marker: { lat, lng, count }, filters }) {
  const { width } = useWindowDimensions();
  const query = useListings({
    ...filters,
    sort: 'nearest',
    lat,
    lng,
    limit: Math.min(count, MAX_CARD_COUNT),
  });

  return (
    <InlineQueryView query={query} skeleton={skeleton}>
      {(listings) => (
        <Carousel>
          {listings.map((listing) => (
            <ListingCard key={listing.id} listing={listing} style={{ width: width - 64 }} />
          ))}
        </Carousel>
      )}
    </InlineQueryView>
  );
}

/** The card of a pin, or the cards of a cluster whose listings are too close to separate. */
export function MapSelection({ marker, filters }) {
  return marker.listingId ? (
    <PinCard marker={marker} />
  ) : (
    <ClusterCards marker={marker} filters={filters} />
  );
}
