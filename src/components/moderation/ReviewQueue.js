import { useReviewQueue } from '../../hooks/moderation/useReviewQueue';
import { PagedList, SkeletonList } from '../ui';
import { EmptyQueue } from './EmptyQueue';

export function ReviewQueue({ queue, renderItem }) {
  return (
    <PagedList
      query={useReviewQueue(queue)}
      skeleton={<SkeletonList shape="photo" />}
      renderItem={renderItem}
      empty={<EmptyQueue />}
    />
  );
}
