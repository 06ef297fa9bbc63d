import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BarSummary } from '../../components/bookings/BarSummary';
import { OfferField } from '../../components/bookings/OfferField';
import { PriceBreakdown } from '../../components/bookings/PriceBreakdown';
import { StepperRow } from '../../components/forms/StepperRow';
import { LocationField } from '../../components/map/LocationField';
import {
  Card,
  Column,
  DateTimeField,
  FormScreen,
  FormTextField,
  InlineQueryView,
  Notice,
  QueryScreen,
  Row,
  SkeletonList,
} from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useBookingForm } from '../../hooks/bookings/useBookingForm';
import { useCreateBooking } from '../../hooks/bookings/useBookings';
import { useListing } from '../../hooks/catalog/useListings';
import { useClientKey } from '../../hooks/useClientKey';
import { showSuccessToast } from '../../services/toast';
import { describeBookingDates } from '../../utils/bookingText';
import { formatDate, getTurkeyDate } from '../../utils/dates';
import { formatPrice } from '../../utils/format';

function BookingForm({ listing, initialOfferId }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const clientKey = useClientKey();
  const createBooking = useCreateBooking();
  const { form, from, to, offersQuery, offer, quote, errors, changeValue, changeStartDate } =
    useBookingForm({ listing, initialOfferId });
  const { control } = form;
  const context = listing.category;
  const isRental = context === 'rental';

  function handleSuccess() {
    showSuccessToast(t('form.sent'));
    navigation.popTo('MyBookings', { segment: 'current' });
  }

  function submitBooking({ pickup, ...values }) {
    createBooking.mutate(
      {
        ...values,
        listingId: listing.id,
        offerId: offer?.id,
        pickup: isRental ? pickup : undefined,
        clientKey,
      },
      { onSuccess: handleSuccess },
    );
  }

  return (
    <FormScreen
      title={t('form.title', { context })}
      submitLabel={t('form.submit')}
      summary={
        quote && (
          <BarSummary
            title={quote.total && formatPrice(quote.total)}
            subtitle={describeBookingDates(quote)}
          />
        )
      }
      isSubmitDisabled={!quote || Boolean(errors.offer)}
      isDirty={form.formState.isDirty}
      isBusy={createBooking.isPending}
      onSubmit={form.handleSubmit(submitBooking)}
    >
      <InlineQueryView query={offersQuery} skeleton={<SkeletonList count={1} isPadded={false} />}>
        {(offers) => (
          <OfferField
            listing={listing}
            offers={offers}
            offer={offer}
            error={errors.offer}
            onChange={(offerId) => changeValue('offerId', offerId)}
          />
        )}
      </InlineQueryView>
      <Row wrap gap={12} align="flex-start">
        <DateTimeField
          mode="date"
          label={t('from', { context })}
          value={from}
          minDate={getTurkeyDate()}
          error={errors.from}
          style={styles.date}
          onChange={changeStartDate}
        />
        <DateTimeField
          mode="date"
          label={t('to', { context })}
          value={to}
          minDate={getTurkeyDate()}
          error={errors.to}
          style={styles.date}
          onChange={(date) => changeValue('to', date)}
        />
      </Row>
      {isRental && (
        <LocationField control={control} name="pickup" label={t('pickup')} origin={listing} />
      )}
      <Card isPadded={false}>
        <StepperRow
          control={control}
          name="guests"
          title={t('guests', { context })}
          subtitle={offer && t('capacity', { context, capacity: offer.capacity })}
          limits={LIMITS.BookingInput.guests}
        />
      </Card>
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        limits={LIMITS.BookingInput.note}
        multiline
      />
      {quote && <PriceBreakdown booking={quote} />}
      <Column gap={8}>
        <Notice
          icon="checkmark-circle-outline"
          text={t('freeCancellation', { date: formatDate(from, 'D MMMM') })}
        />
        <Notice icon="time-outline" text={t('form.terms', { context })} />
      </Column>
    </FormScreen>
  );
}

export function NewBookingScreen({ route }) {
  const { t } = useTranslation('bookings');
  return (
    <QueryScreen query={useListing(route.params.listingId)} title={t('booking')}>
      {(listing) => <BookingForm listing={listing} initialOfferId={route.params.offerId} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, the fields stack instead of wrapping their dates.
  date: { flexGrow: 1, flexBasis: 150 },
});
