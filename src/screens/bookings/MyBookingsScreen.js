import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/bookings/BookingCard';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '../../components/ui';
import { useBookings } from '../../hooks/bookings/useBookings';
import { useSegmentParam } from '../../hooks/useSegmentParam';

export function MyBookingsScreen({ navigation }) {
  const { t } = useTranslation('bookings');
  const periods = useSegmentParam(['current', 'past'], (period) => t(`periods.${period}`));
  const emptyState = (
    <EmptyState artwork="bookings" title={t(`empty.${periods.value}`)} message={t('empty.message')}>
      <Button
        label={t('findAnother')}
        onPress={() => navigation.navigate('ListingList', { category: 'hotel' })}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('myBookings')} headerContent={<SegmentedControl isInHeader {...periods} />}>
      <PagedList
        query={useBookings({ period: periods.value })}
        skeleton={<SkeletonList shape="thumbnail" />}
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={emptyState}
      />
    </Screen>
  );
}
