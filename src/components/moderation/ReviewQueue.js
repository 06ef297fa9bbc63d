import { useReviewQueue } from '../../hooks/moderation/useReviewQueue';
import { invalidateResource } from '../../services/queryClient';
import { PagedList, SkeletonList } from '../ui';
import { EmptyQueue } from './EmptyQueue';

/** The list of a queue. Refreshing it also refreshes the counts above it. */
export function ReviewQueue({ queue, renderItem }) {
  const query = { ...useReviewQueue(queue), refetch: () => invalidateResource('moderation') };
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonList shape="photo" />}
      renderItem={renderItem}
      empty={<EmptyQueue />}
    />
  );
}
