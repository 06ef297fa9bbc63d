import { useTranslation } from 'react-i18next';
import { formatBookingAddress, formatGuestCount } from '../../utils/bookingText';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { Fact, Row } from '../ui';

/** `addressLanguage` overrides the app's language for the address. */
export function BookingFacts({ booking, addressLanguage }) {
  const { t } = useTranslation('bookings');
  return (
    <>
      <Row align="flex-start">
        {['from', 'to'].map((name) => (
          <Fact
            key={name}
            fill
            label={t(name, { context: booking.kind })}
            value={formatDate(booking[name], 'ddd, D MMM YYYY')}
          />
        ))}
      </Row>
      <Fact
        label={t('booking')}
        value={joinDetails(booking.offerName, formatGuestCount(booking))}
      />
      <Fact
        label={t('business:fields.address')}
        value={formatBookingAddress(booking, addressLanguage)}
      />
      <Fact label={t('pickup')} value={booking.pickup?.text} />
    </>
  );
}
