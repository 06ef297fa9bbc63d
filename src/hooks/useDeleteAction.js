import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from './useConfirmedAction';

/** Returns the Delete entry of an overflow menu. It asks `title` before it calls `onDelete`. */
export function useDeleteAction({ title, onDelete }) {
  const { t } = useTranslation();
  return useConfirmedAction({
    icon: 'trash',
    label: t('delete'),
    title,
    message: t('cannotUndo'),
    onConfirm: onDelete,
  });
}
