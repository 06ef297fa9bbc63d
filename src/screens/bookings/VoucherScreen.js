import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingFacts } from '../../components/bookings/BookingFacts';
import {
  Card,
  Fact,
  Notice,
  Picture,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SkeletonList,
  StatusBadge,
  Text,
} from '../../components/ui';
import { useBooking } from '../../hooks/bookings/useBookings';
import { createThemedStyles } from '../../theme';
import { getCityArtwork } from '../../utils/artwork';
import { formatBookingReference, formatBookingTotal } from '../../utils/bookingText';
import { formatPhone } from '../../utils/format';

function Voucher({ booking }) {
  const { t } = useTranslation('bookings');
  const styles = useStyles();
  const { listing, listingPhone } = booking;

  return (
    <ScrollContent>
      <Card isPadded={false}>
        <Picture source={getCityArtwork(listing.city)} style={styles.artwork} />
        <View style={styles.section}>
          <Row wrap justify="space-between">
            <Text selectable variant="cardTitle" color="primary">
              {formatBookingReference(booking)}
            </Text>
            <StatusBadge namespace="bookings" status={booking.status} />
          </Row>
          <Text role="heading" variant="title">
            {listing.name}
          </Text>
          <BookingFacts booking={booking} addressLanguage="tr" />
          <Fact
            label={t('business:fields.phone')}
            value={listingPhone && formatPhone(listingPhone)}
          />
        </View>
        <Row align="flex-start" style={[styles.section, styles.footer]}>
          <Fact fill label={t('voucher.holder')} value={booking.member?.displayName} />
          <Fact fill label={t('voucher.amountDue')} value={formatBookingTotal(booking)} />
        </Row>
      </Card>
      {booking.status === 'confirmed' ? (
        <Notice icon="cloud-offline-outline" text={t('voucher.hint')} />
      ) : (
        <Notice tone="danger" icon="alert-circle-outline" text={t('voucher.invalid')} />
      )}
    </ScrollContent>
  );
}

export function VoucherScreen({ route }) {
  const { t } = useTranslation('bookings');
  return (
    <Screen title={t('voucher.title')}>
      <QueryView
        query={useBooking(route.params.bookingId)}
        skeleton={<SkeletonList shape="photo" count={1} />}
      >
        {(booking) => <Voucher booking={booking} />}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: { height: 130 },
  section: { gap: 12, padding: 16 },
  footer: { backgroundColor: colors.primaryTint },
}));
