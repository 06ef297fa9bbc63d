import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, MonthCalendar, Sheet } from '../components/ui';
import { openModal } from '../stores/modalStore';
import { findDateErrors } from '../utils/bookingRules';
import { describeBookingDates } from '../utils/bookingText';
import { addDays, getTurkeyDate } from '../utils/dates';

function markRange({ from, to = from }) {
  const markedDates = {};
  for (let date = from; date <= to; date = addDays(date, 1)) {
    markedDates[date] = { isInRange: true, isSelected: date === from || date === to };
  }
  return markedDates;
}

function DateRangeModal({ kind, initialDates, onClose }) {
  const { t } = useTranslation('bookings');
  const [dates, setDates] = useState(initialDates ?? {});
  const { from, to } = dates;
  const error = to && findDateErrors({ kind, from, to }).to;
  const prompt = t(from ? 'search.chooseEnd' : 'search.chooseStart');

  function selectDate(date) {
    setDates(!to && date > from ? { from, to: date } : { from: date });
  }

  const buttons = (
    <>
      <Button
        label={t('common:done')}
        disabled={!to || Boolean(error)}
        onPress={() => onClose({ dates })}
      />
      <Button
        variant="link"
        label={t('search.anyDates')}
        onPress={() => onClose({ dates: undefined })}
      />
    </>
  );
  return (
    <Sheet title={t('search.dates')} footer={buttons} onClose={onClose}>
      <Field error={error} hint={to ? describeBookingDates({ kind, from, to }) : prompt}>
        <Card>
          <MonthCalendar
            initialDate={initialDates?.from ?? getTurkeyDate()}
            minDate={getTurkeyDate()}
            markedDates={markRange(dates)}
            onSelectDate={selectDate}
          />
        </Card>
      </Field>
    </Sheet>
  );
}

/** @returns {Promise<{ dates?: { from: string, to: string } } | undefined>} No `dates` means any. */
export function pickDateRange({ kind, initialDates }) {
  return openModal(DateRangeModal, { kind, initialDates });
}
