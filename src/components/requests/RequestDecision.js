import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../modals/ConfirmModal';
import { DecisionButtons } from '../moderation/DecisionButtons';

/** The owner's answer to a request. Declining asks first. */
export function RequestDecision({ isBusy, onDecline, onAccept }) {
  const { t } = useTranslation('business');

  async function confirmDecline() {
    const isConfirmed = await confirmAction({
      title: t('requests.declineTitle'),
      message: t('requests.closeMessage'),
      confirmLabel: t('requests.decline'),
    });
    if (isConfirmed) {
      onDecline();
    }
  }

  return (
    <DecisionButtons
      rejectLabel={t('requests.decline')}
      acceptLabel={t('requests.accept')}
      isAccepting={isBusy}
      onReject={confirmDecline}
      onAccept={onAccept}
    />
  );
}
