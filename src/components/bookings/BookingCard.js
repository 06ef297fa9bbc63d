import { useNavigation } from '@react-navigation/native';
import { getListingThumbnail } from '../../utils/artwork';
import {
  describeBookingDates,
  formatBookingTotal,
  formatGuestCount,
} from '../../utils/bookingText';
import { joinDetails } from '../../utils/format';
import { Row, StatusBadge, Text, ThumbnailCard } from '../ui';

export function BookingCard({ booking }) {
  const navigation = useNavigation();
  return (
    <ThumbnailCard
      image={getListingThumbnail(booking.listing)}
      overline={describeBookingDates(booking)}
      title={booking.listing.displayName}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <Text variant="caption" color="textMuted">
        {joinDetails(booking.offerName, formatGuestCount(booking))}
      </Text>
      <Row wrap justify="space-between">
        <StatusBadge namespace="bookings" status={booking.status} />
        <Text variant="bodyStrong">{formatBookingTotal(booking)}</Text>
      </Row>
    </ThumbnailCard>
  );
}
