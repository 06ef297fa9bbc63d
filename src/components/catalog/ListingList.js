import { PagedList, SkeletonList } from '../ui';
import { ListingCard } from './ListingCard';

export function ListingList({ onOpenListing, ...listProps }) {
  return (
    <PagedList
      skeleton={<SkeletonList shape="thumbnail" />}
      renderItem={(listing) => <ListingCard listing={listing} onOpen={onOpenListing} />}
      {...listProps}
    />
  );
}
