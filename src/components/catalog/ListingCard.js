import { useNavigation } from '@react-navigation/native';
import { getListingThumbnail } from '../../utils/artwork';
import { describeListing } from '../../utils/listingText';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { Row, Text, ThumbnailCard } from '../ui';
import { ListingStatusLine } from './ListingStatusLine';
import { Rating } from './Rating';

/** `badge` replaces the status line. `onOpen` is called before the listing opens. */
export function ListingCard({ listing, badge, onOpen, style }) {
  const navigation = useNavigation();

  function openListing() {
    onOpen?.();
    navigation.navigate('ListingDetail', { listingId: listing.id });
  }

  return (
    <ThumbnailCard
      image={getListingThumbnail(listing)}
      title={listing.displayName}
      action={
        <FavoriteButton targetType="listing" targetId={listing.id} name={listing.displayName} />
      }
      style={style}
      onPress={openListing}
    >
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {describeListing(listing)}
      </Text>
      <Rating listing={listing} />
      {badge ? <Row>{badge}</Row> : <ListingStatusLine listing={listing} />}
    </ThumbnailCard>
  );
}
