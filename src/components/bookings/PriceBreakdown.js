import { useTranslation } from 'react-i18next';
import { formatBookingLength, formatBookingTotal } from '../../utils/bookingText';
import { formatPrice } from '../../utils/format';
import { ListRow, RowGroup, Text } from '../ui';

export function PriceBreakdown({ booking }) {
  const { t } = useTranslation('bookings');
  const total = formatBookingTotal(booking);
  return (
    <RowGroup>
      {booking.total !== null && (
        <ListRow
          title={`${formatPrice(booking.unitPrice)} × ${formatBookingLength(booking)}`}
          titleColor="textMuted"
          trailing={<Text>{total}</Text>}
        />
      )}
      <ListRow title={t('total')} trailing={<Text variant="cardTitle">{total}</Text>} />
    </RowGroup>
  );
}
