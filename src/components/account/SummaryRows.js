import { useTranslation } from 'react-i18next';
import { useOwnAds } from '../../hooks/ads/useAds';
import { useBookings } from '../../hooks/bookings/useBookings';
import { useOwnedListings } from '../../hooks/business/useOwnedListings';
import { formatDateRange } from '../../utils/bookingText';
import { Badge, ListRow, StatusBadge } from '../ui';

export function BookingSummaryRow(props) {
  const { data: [nextBooking] = [] } = useBookings({ period: 'current' });
  return (
    <ListRow
      {...props}
      subtitle={nextBooking && formatDateRange(nextBooking)}
      trailing={nextBooking && <StatusBadge namespace="bookings" status={nextBooking.status} />}
    />
  );
}

export function AdSummaryRow(props) {
  const { data: ads = [] } = useOwnAds();
  const activeAd = ads.find(({ status }) => status === 'active');
  return <ListRow {...props} subtitle={activeAd?.title} />;
}

export function ListingSummaryRow(props) {
  const { t } = useTranslation('business');
  const { data: listings = [] } = useOwnedListings();
  const listing = listings.find(({ requestCount }) => requestCount > 0) ?? listings[0];
  const requestBadge = listing?.requestCount ? (
    <Badge tone="warning" label={t('requestCount', { count: listing.requestCount })} />
  ) : undefined;

  return <ListRow {...props} subtitle={listing?.details.name} trailing={requestBadge} />;
}
