import { useTranslation } from 'react-i18next';
import { confirmAction } from '../modals/ConfirmModal';
import { useIsOffline } from './useIsOffline';

/** Returns the Delete entry of an overflow menu. It asks `title` before it calls `onDelete`. */
export function useDeleteAction({ title, onDelete }) {
  const { t } = useTranslation();

  async function confirmDeletion() {
    if (await confirmAction({ title, message: t('cannotUndo'), confirmLabel: t('delete') })) {
      onDelete();
    }
  }

  return {
    icon: 'trash',
    label: t('delete'),
    isDestructive: true,
    disabled: useIsOffline(),
    onPress: confirmDeletion,
  };
}
