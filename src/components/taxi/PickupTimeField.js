import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TAXI_DAYS_AHEAD } from '../../constants/bookings';
import { findPickupTimeError } from '../../utils/bookingRules';
import { addDays, createTurkeyInstant, formatTime, getTurkeyDate } from '../../utils/dates';
import { DateTimeField, Field, Row, SegmentedControl } from '../ui';

const MILLISECONDS_PER_HOUR = 60 * 60 * 1000;

/** Returns the first full hour that is at least one hour away. */
function suggestPickupTime() {
  return new Date((Math.ceil(Date.now() / MILLISECONDS_PER_HOUR) + 1) * MILLISECONDS_PER_HOUR);
}

/** A form field whose value is the pickup instant, or null for now. */
export function PickupTimeField({ control }) {
  const { t } = useTranslation('taxi');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'when',
    rules: { validate: (instant) => !instant || findPickupTimeError(instant) },
  });
  const today = getTurkeyDate();

  return (
    <Field label={t('when')} error={fieldState.error?.message} hint={value && t('timeZoneHint')}>
      <SegmentedControl
        options={['now', 'later'].map((mode) => ({ value: mode, label: t(mode) }))}
        value={value ? 'later' : 'now'}
        onChange={(mode) => onChange(mode === 'now' ? null : (value ?? suggestPickupTime()))}
      />
      {value && (
        <Row gap={12} align="flex-start" style={styles.fields}>
          <DateTimeField
            mode="date"
            label={t('date')}
            value={getTurkeyDate(value)}
            minDate={today}
            maxDate={addDays(today, MAX_TAXI_DAYS_AHEAD)}
            style={styles.field}
            onChange={(date) => onChange(createTurkeyInstant(date, formatTime(value)))}
          />
          <DateTimeField
            mode="time"
            label={t('time')}
            value={formatTime(value)}
            style={styles.field}
            onChange={(time) => onChange(createTurkeyInstant(getTurkeyDate(value), time))}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: 8 },
  field: { flex: 1 },
});
