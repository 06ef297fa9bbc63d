import { useWriteGuard } from '../useWriteGuard';
import { useOpenConversation } from './useConversations';

/**
 * `openEnquiry` opens the member's thread with the owner of a listing or an ad.
 * @param {{ kind: 'listing' | 'ad', subjectId: string }} subject
 */
export function useEnquiry(subject) {
  const { guardWrite, isOffline } = useWriteGuard();
  const { mutate, isPending } = useOpenConversation();
  return { openEnquiry: guardWrite(() => mutate(subject)), isDisabled: isOffline || isPending };
}
