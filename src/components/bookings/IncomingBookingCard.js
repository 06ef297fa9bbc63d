import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  describeBookingDates,
  formatBookingTotal,
  formatGuestCount,
} from '../../utils/bookingText';
import { joinDetails } from '../../utils/format';
import { RequesterRow } from '../requests/RequesterRow';
import { TimeLeftBadge } from '../requests/TimeLeftBadge';
import { Card, InsetBox, Row, StatusBadge, Text, Touchable } from '../ui';
import { BookingDecision } from './BookingDecision';

export function IncomingBookingCard({ booking }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const isRequested = booking.status === 'requested';

  return (
    <Card>
      <Touchable
        style={{ gap: 10 }}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      >
        <RequesterRow
          member={booking.member}
          subtitle={joinDetails(booking.offerName, formatGuestCount(booking))}
        >
          {isRequested ? (
            <TimeLeftBadge expiresAt={booking.expiresAt} />
          ) : (
            <StatusBadge namespace="bookings" status={booking.status} />
          )}
        </RequesterRow>
        <InsetBox>
          <Row wrap justify="space-between">
            <Text>{describeBookingDates(booking)}</Text>
            <Text variant="bodyStrong">{formatBookingTotal(booking)}</Text>
          </Row>
          {booking.pickup && (
            <Text
              variant="caption"
              color="textMuted"
            >{`${t('pickup')}: ${booking.pickup.text}`}</Text>
          )}
        </InsetBox>
        {booking.note !== '' && <Text>{t('quotedNote', { note: booking.note })}</Text>}
      </Touchable>
      {isRequested && <BookingDecision bookingId={booking.id} />}
    </Card>
  );
}
