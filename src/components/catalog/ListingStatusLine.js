import { useTranslation } from 'react-i18next';
import { useLastPosition } from '../../hooks/usePosition';
import { hasOffers } from '../../utils/bookingRules';
import { formatDistance, formatPrice, joinDetails } from '../../utils/format';
import { getDistanceMeters } from '../../utils/geo';
import { describeOpeningStatus } from '../../utils/openingStatusText';
import { Text } from '../ui';

/** A card's last line, such as "Open · until 22:00 · 350 m" or "From ₺3,400 · 600 m". */
export function ListingStatusLine({ listing }) {
  const { t } = useTranslation('bookings');
  const position = useLastPosition();
  const status = hasOffers(listing)
    ? {
        tone: 'text',
        label: t('priceFrom', { context: listing.category, price: formatPrice(listing.minPrice) }),
      }
    : describeOpeningStatus(listing.hours);
  const details = joinDetails(
    status?.detail,
    position && formatDistance(getDistanceMeters(position, listing)),
  );

  if (!status && !details) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted">
      {status && (
        <Text variant="captionStrong" color={status.tone}>
          {status.label}
        </Text>
      )}
      {status && details ? ` · ${details}` : details}
    </Text>
  );
}
