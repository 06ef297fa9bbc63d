import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../hooks/bookings/useBookings';
import { IncomingBookingCard } from '../bookings/IncomingBookingCard';
import { EmptyState, PagedList, Section, SkeletonList } from '../ui';
import { PeriodChips } from './PeriodChips';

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
    <>
      <PeriodChips value={period} onChange={setPeriod} />
      <PagedList
        query={query}
        skeleton={<SkeletonList shape="text" />}
        renderItem={renderBooking}
        empty={
          <EmptyState
            artwork="bookings"
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
          />
        }
      />
    </>
  );
}
