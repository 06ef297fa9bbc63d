import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pickDateRange } from '../../modals/DateRangeModal';
import { pickGuests } from '../../modals/GuestsModal';
import { updateBookingSearch, useBookingSearch } from '../../stores/bookingSearchStore';
import { formatDateRange, formatGuestCount } from '../../utils/bookingText';
import { Button, Row } from '../ui';

async function applyChoice(pendingChoice) {
  const changes = await pendingChoice;
  if (changes) {
    updateBookingSearch(changes);
  }
}

/** The "when" and "who" of a hotel, housing or rental search. */
export function BookingSearchBar({ kind }) {
  const { t } = useTranslation('bookings');
  const { dates, guests } = useBookingSearch();
  return (
    <Row>
      <Button
        isCompact
        variant="surface"
        icon="calendar-outline"
        label={dates ? formatDateRange(dates) : t('search.dates')}
        style={styles.button}
        onPress={() => applyChoice(pickDateRange({ kind, initialDates: dates }))}
      />
      <Button
        isCompact
        variant="surface"
        icon="people-outline"
        label={guests ? formatGuestCount({ kind, guests }) : t('guests', { context: kind })}
        style={styles.button}
        onPress={() => applyChoice(pickGuests({ kind, guests }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
