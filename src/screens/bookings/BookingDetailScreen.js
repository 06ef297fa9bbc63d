import { useTranslation } from 'react-i18next';
import { BookingDecision } from '../../components/bookings/BookingDecision';
import { BookingFacts } from '../../components/bookings/BookingFacts';
import { BookingStatusCard } from '../../components/bookings/BookingStatusCard';
import { CancelBookingButton } from '../../components/bookings/CancelBookingButton';
import { MemberBookingActions } from '../../components/bookings/MemberBookingActions';
import { PriceBreakdown } from '../../components/bookings/PriceBreakdown';
import { CounterpartCard } from '../../components/requests/CounterpartCard';
import { Card, Fact, QueryView, Screen, ScrollContent, SkeletonList } from '../../components/ui';
import { useBooking } from '../../hooks/bookings/useBookings';
import { useMember } from '../../stores/sessionStore';

function BookingDetail({ booking, onRefresh }) {
  const { t } = useTranslation('bookings');
  const isOwner = useMember().id !== booking.userId;
  return (
    <ScrollContent onRefresh={onRefresh}>
      <CounterpartCard request={booking} />
      <BookingStatusCard booking={booking} />
      {isOwner && booking.status === 'requested' && <BookingDecision bookingId={booking.id} />}
      {!isOwner && <MemberBookingActions booking={booking} />}
      <Card>
        {isOwner && <Fact label={t('business:yourListing')} value={booking.listing.displayName} />}
        <BookingFacts booking={booking} />
        <Fact label={t('note')} value={booking.note} />
      </Card>
      <PriceBreakdown booking={booking} />
      <CancelBookingButton booking={booking} isOwner={isOwner} />
    </ScrollContent>
  );
}

export function BookingDetailScreen({ route }) {
  const { t } = useTranslation('bookings');
  const query = useBooking(route.params.bookingId);
  return (
    <Screen title={t('booking')}>
      <QueryView query={query} skeleton={<SkeletonList shape="text" count={3} />}>
        {(booking) => <BookingDetail booking={booking} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
