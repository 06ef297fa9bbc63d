import { useChangeBookingStatus } from '../../hooks/bookings/useBookings';
import { RequestDecision } from '../requests/RequestDecision';

export function BookingDecision({ bookingId }) {
  const { mutate, isPending } = useChangeBookingStatus();
  return (
    <RequestDecision
      isBusy={isPending}
      onDecline={() => mutate({ bookingId, action: 'decline' })}
      onAccept={() => mutate({ bookingId, action: 'confirm' })}
    />
  );
}
