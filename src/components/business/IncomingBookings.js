import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../hooks/bookings/useBookings';
import { IncomingBookingCard } from '../bookings/IncomingBookingCard';
import { Section } from '../ui';
import { IncomingRequestList } from './IncomingRequestList';

export function IncomingBookings({ listing }) {
  const { t } = useTranslation('business');
  const [period, setPeriod] = useState('current');
  const query = useBookings({ listingId: listing.id, period });
  const firstConfirmedBooking = query.data?.find(({ status }) => status === 'confirmed');

  function renderBooking(booking) {
    const card = <IncomingBookingCard booking={booking} />;
    return booking === firstConfirmedBooking ? (
      <Section title={t('requests.upcoming')}>{card}</Section>
    ) : (
      card
    );
  }

  return (
    <IncomingRequestList
      query={query}
      period={period}
      onPeriodChange={setPeriod}
      renderItem={renderBooking}
    />
  );
}
