import { useTranslation } from 'react-i18next';
import { useChangeBookingStatus } from '../../hooks/bookings/useBookings';
import { askForReason } from '../../modals/ReasonModal';
import { canMemberCancel } from '../../utils/bookingRules';
import { CancelRequestButton } from '../requests/CancelRequestButton';
import { WriteButton } from '../ui';

/** Renders nothing if the viewer cannot cancel the booking. The owner must give a reason. */
export function CancelBookingButton({ booking, isOwner }) {
  const { t } = useTranslation('bookings');
  const changeStatus = useChangeBookingStatus();
  const change = { bookingId: booking.id, action: 'cancel' };

  function askForCancellationReason() {
    askForReason({
      title: t('cancelTitle'),
      hint: t('cancelReasonHint'),
      submitLabel: t('cancel'),
      onSubmit: (reason) => changeStatus.mutateAsync({ ...change, input: { reason } }),
    });
  }

  if (isOwner) {
    return (
      booking.status === 'confirmed' && (
        <WriteButton variant="danger" label={t('cancel')} onPress={askForCancellationReason} />
      )
    );
  }
  return (
    canMemberCancel(booking) && (
      <CancelRequestButton
        label={t('cancel')}
        question={t('cancelTitle')}
        isBusy={changeStatus.isPending}
        onCancel={() => changeStatus.mutate({ ...change, input: {} })}
      />
    )
  );
}
