import { StyleSheet } from 'react-native';
import { getListingThumbnail } from '../../utils/artwork';
import { describeListing } from '../../utils/listingText';
import { ListRow, Picture } from '../ui';

/** A compact listing for pickers and forms. */
export function ListingRow({ listing, ...props }) {
  const thumbnail = <Picture source={getListingThumbnail(listing)} style={styles.thumbnail} />;
  return (
    <ListRow
      leading={thumbnail}
      title={listing.displayName}
      subtitle={describeListing(listing)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: 12 },
});
