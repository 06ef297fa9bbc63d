import { useTips } from '../../hooks/tips/useTips';
import { InlineQueryView, SkeletonList } from '../ui';
import { TipCards, TipSection } from './TipSection';

const TIP_COUNT = 3;

/** A section with the newest tips of a listing. */
export function LatestTips({ title, listingId, onSeeAll }) {
  const query = useTips({ listingId, limit: TIP_COUNT });
  return (
    <TipSection
      title={title}
      listingId={listingId}
      onSeeAll={query.hasNextPage ? onSeeAll : undefined}
    >
      <InlineQueryView
        query={query}
        skeleton={<SkeletonList shape="text" count={1} isPadded={false} />}
      >
        {(tips) => <TipCards tips={tips} showsListing={false} />}
      </InlineQueryView>
    </TipSection>
  );
}
