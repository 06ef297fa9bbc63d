import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { listLocationShares, startLocationShare } from '../../api/chat';
import { explainPermission } from '../../modals/PermissionModal';
import { cacheLocationShare } from '../../services/chatCache';
import { registerShare, useLocationSharingStore } from '../../services/locationSharing';
import { requestPosition } from '../../services/position';
import { showErrorToast } from '../../services/toast';
import { useCountdown } from '../useCountdown';

export function useIsSharingLocation() {
  return useLocationSharingStore((state) => state.shares.length > 0);
}

/**
 * Returns the query of a conversation's shares and, while it runs, the `share` with `shareId`.
 * The share ends at its deadline even if no event arrives.
 */
export function useLocationShare({ conversationId, shareId }) {
  const query = useQuery({
    queryKey: ['locationShares', conversationId],
    queryFn: () => listLocationShares(conversationId),
  });
  const isStopped = useLocationSharingStore((state) =>
    state.pendingStops.some(({ id }) => id === shareId),
  );
  const share = query.data?.items.find(({ id }) => id === shareId);
  const remainingSeconds = useCountdown(share ? Date.parse(share.expiresAt) : 0);
  return { query, remainingSeconds, share: remainingSeconds > 0 && !isStopped ? share : undefined };
}

/** A mutation whose variable is the duration in minutes. */
export function useStartLocationShare(conversation) {
  const { t } = useTranslation();

  async function startShare(minutes) {
    const { position, failure } = await requestPosition();
    if (position) {
      const share = await startLocationShare({
        conversationId: conversation.id,
        minutes,
        ...position,
      });
      registerShare(share, conversation.peer.displayName);
      cacheLocationShare(share);
    } else if (failure === 'denied') {
      explainPermission({
        icon: 'location',
        title: t('location.deniedTitle'),
        message: t('chat:location.deniedMessage'),
      });
    } else {
      showErrorToast(t('location.unavailable'));
    }
  }

  return useMutation({ mutationFn: startShare, meta: { invalidates: ['messages'] } });
}
