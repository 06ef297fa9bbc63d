import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../modals/ConfirmModal';
import { WriteButton } from '../ui';

/** Asks `question` before it calls `onCancel`. */
export function CancelRequestButton({ label, question, isBusy, onCancel }) {
  const { t } = useTranslation('business');

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: question,
      message: t('requests.closeMessage'),
      confirmLabel: label,
      cancelLabel: t('requests.keep'),
    });
    if (isConfirmed) {
      onCancel();
    }
  }

  return (
    <WriteButton variant="danger" label={label} isBusy={isBusy} onPress={confirmCancellation} />
  );
}
