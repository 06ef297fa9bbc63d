import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../useConfirmedAction';
import { useDeleteMatch } from './useMeet';

/** Returns the Unmatch entry of an overflow menu. */
export function useUnmatchAction({ conversationId, name, onUnmatched }) {
  const { t } = useTranslation('meet');
  const deleteMatch = useDeleteMatch(onUnmatched);
  return useConfirmedAction({
    icon: 'heart-dislike',
    label: t('unmatch.action'),
    title: t('unmatch.title', { name }),
    message: t('unmatch.message'),
    onConfirm: () => deleteMatch.mutate(conversationId),
  });
}
