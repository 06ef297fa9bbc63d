import { useMutation } from '@tanstack/react-query';
import { approveQueueItem, listQueueItems, rejectQueueItem } from '../../api/moderation';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['moderation', 'listings', 'ads', 'gallery'] };

export function useReviewQueue(queue) {
  return usePagedQuery({
    queryKey: ['moderation', 'queue'],
    fetchPage: listQueueItems,
    params: { queue },
  });
}

/** Returns the props of ReviewButtons for one item. `approvalInput` is the approval's body. */
export function useReview({ queue, itemId, approvalInput }) {
  const approveItem = useMutation({ mutationFn: approveQueueItem, meta });
  const rejectItem = useMutation({
    mutationFn: rejectQueueItem,
    meta: { ...meta, isSilent: true },
  });
  return {
    isApproving: approveItem.isPending,
    onApprove: () => approveItem.mutate({ queue, itemId, input: approvalInput }),
    onReject: (reason) => rejectItem.mutateAsync({ queue, itemId, reason }),
  };
}
