import { SponsoredRow } from '../banners/SponsoredRow';
import { PagedList, SkeletonList } from '../ui';
import { ListingCard } from './ListingCard';

export function ListingList({ onOpenListing, ...listProps }) {
  return (
    <PagedList
      skeleton={<SkeletonList shape="thumbnail" />}
      renderItem={(listing, index) => (
        <SponsoredRow index={index}>
          <ListingCard listing={listing} onOpen={onOpenListing} />
        </SponsoredRow>
      )}
      {...listProps}
    />
  );
}
