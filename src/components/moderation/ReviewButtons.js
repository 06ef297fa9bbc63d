import { useTranslation } from 'react-i18next';
import { askForReason } from '../../modals/ReasonModal';
import { DecisionButtons } from './DecisionButtons';

/**
 * Approve and Reject for an item of a moderation queue. Reject asks for a reason first.
 * @param {{ isApproving: boolean, onApprove: () => void, onReject: (reason: string) => Promise }} props
 */
export function ReviewButtons({ isApproving, onApprove, onReject }) {
  const { t } = useTranslation('moderation');

  function askForRejectReason() {
    askForReason({
      title: t('rejectTitle'),
      hint: t('rejectHint'),
      submitLabel: t('reject'),
      onSubmit: onReject,
    });
  }

  return (
    <DecisionButtons
      rejectLabel={t('reject')}
      acceptLabel={t('approve')}
      isAccepting={isApproving}
      onReject={askForRejectReason}
      onAccept={onApprove}
    />
  );
}
