import { useTranslation } from 'react-i18next';
import { useListingMenu } from '../../hooks/catalog/useListingMenu';
import { useShareLink } from '../../hooks/useShareLink';
import { formatAddress } from '../../utils/listingText';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { IconButton } from '../ui';

export function ListingTopActions({ listing }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const openMenu = useListingMenu(listing);

  return (
    <>
      <IconButton
        variant="surface"
        icon="share-outline"
        label={t('share')}
        onPress={() =>
          shareLink({
            lines: [listing.displayName, formatAddress(listing)],
            path: `/listings/${listing.id}`,
          })
        }
      />
      <FavoriteButton
        variant="surface"
        targetType="listing"
        targetId={listing.id}
        name={listing.displayName}
      />
      <IconButton
        variant="surface"
        icon="ellipsis-horizontal"
        label={t('moreOptions')}
        onPress={openMenu}
      />
    </>
  );
}
