import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { openDirections } from '../../services/externalApps';
import { formatBookingAddress, formatBookingReference } from '../../utils/bookingText';
import { joinDetails } from '../../utils/format';
import { WriteTipButton } from '../tips/WriteTipButton';
import { Button, RoundAction, Row } from '../ui';

function createCalendarEvent(booking) {
  return {
    title: booking.listing.displayName,
    // Noon on the device's own clock keeps an all-day event on the booked dates in any time zone.
    startDate: new Date(`${booking.from}T12:00:00`),
    endDate: new Date(`${booking.to}T12:00:00`),
    allDay: true,
    location: booking.pickup?.text ?? formatBookingAddress(booking),
    notes: joinDetails(formatBookingReference(booking), booking.offerName),
  };
}

/** The next steps that a booking's status offers to its member. */
export function MemberBookingActions({ booking }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar();

  switch (booking.status) {
    case 'requested':
      return null;
    case 'confirmed':
      return (
        <Row align="flex-start">
          <RoundAction
            icon="ticket"
            label={t('voucher.title')}
            onPress={() => navigation.navigate('Voucher', { bookingId: booking.id })}
          />
          <RoundAction
            icon="calendar"
            label={t('addToCalendar')}
            onPress={() => addToCalendar(createCalendarEvent(booking))}
          />
          <RoundAction
            icon="navigate"
            label={t('catalog:actions.directions')}
            onPress={() => openDirections(booking.pickup ?? booking.listing)}
          />
        </Row>
      );
    case 'completed':
      return <WriteTipButton listingId={booking.listingId} />;
    default:
      return (
        <Button
          label={t('findAnother', { context: booking.kind })}
          onPress={() => navigation.navigate('ListingList', { category: booking.kind })}
        />
      );
  }
}
