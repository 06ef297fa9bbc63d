import { useTranslation } from 'react-i18next';
import { useOwnAds } from '../../hooks/ads/useAds';
import { useBookings } from '../../hooks/bookings/useBookings';
import { useOwnedListings } from '../../hooks/business/useOwnedListings';
import { useQueueCounts } from '../../hooks/moderation/useQueueCounts';
import { formatDateRange } from '../../utils/bookingText';
import { Badge, ListRow, StatusBadge } from '../ui';

export function ModerationSummaryRow(props) {
  const { t } = useTranslation('moderation');
  const { data: counts = {} } = useQueueCounts();
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const badge = total > 0 ? <Badge tone="warning" label={t('waiting', { total })} /> : undefined;

  return <ListRow {...props} trailing={badge} />;
}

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
  const requestCount = listings.reduce((sum, listing) => sum + listing.requestCount, 0);
  const listing = listings.find((candidate) => candidate.requestCount > 0) ?? listings[0];
  const requestBadge = requestCount ? (
    <Badge tone="warning" label={t('requestCount', { count: requestCount })} />
  ) : undefined;

  return <ListRow {...props} subtitle={listing?.details.name} trailing={requestBadge} />;
}
