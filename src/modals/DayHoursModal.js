import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  DateTimeField,
  Field,
  IconButton,
  Row,
  SegmentedControl,
  Sheet,
} from '../components/ui';
import { LIMITS } from '../constants/limits';
import { openModal } from '../stores/modalStore';
import { formatWeekday } from '../utils/dates';
import { WEEK_DAYS } from '../utils/openingHours';

const MAX_SHIFT_COUNT = LIMITS.ListingInput.hours.maxItems / WEEK_DAYS.length;
const ADDED_SHIFT = { open: '19:00', close: '23:00' };
const SHIFTS_BY_MODE = {
  shifts: [{ open: '09:00', close: '18:00' }],
  allDay: [{ open: '00:00', close: '00:00' }],
  closed: [],
};

function getMode(shifts) {
  if (shifts.length === 0) {
    return 'closed';
  }
  return shifts.every(({ open, close }) => open === '00:00' && close === '00:00')
    ? 'allDay'
    : 'shifts';
}

function ShiftFields({ shift, onChange, onRemove }) {
  const { t } = useTranslation('business');
  return (
    <Field hint={shift.close <= shift.open ? t('hours.closesNextDay') : undefined}>
      <Row align="flex-end">
        {['open', 'close'].map((name) => (
          <DateTimeField
            key={name}
            mode="time"
            label={t(`hours.${name}`)}
            value={shift[name]}
            style={styles.time}
            onChange={(time) => onChange({ ...shift, [name]: time })}
          />
        ))}
        {onRemove && (
          <IconButton icon="trash-outline" label={t('hours.removeShift')} onPress={onRemove} />
        )}
      </Row>
    </Field>
  );
}

function DayHoursModal({ day, initialShifts, onClose }) {
  const { t } = useTranslation('business');
  const [shifts, setShifts] = useState(initialShifts ?? SHIFTS_BY_MODE.shifts);
  const mode = getMode(shifts);

  function replaceShift(changedIndex, replacements) {
    setShifts(shifts.flatMap((shift, index) => (index === changedIndex ? replacements : [shift])));
  }

  const buttons = (
    <>
      <Button label={t('common:done')} onPress={() => onClose({ days: [day], shifts })} />
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('hours.copyToAll')}
        onPress={() => onClose({ days: WEEK_DAYS, shifts })}
      />
    </>
  );
  return (
    <Sheet title={formatWeekday(day)} footer={buttons} onClose={onClose}>
      <SegmentedControl
        options={Object.keys(SHIFTS_BY_MODE).map((value) => ({
          value,
          label: t(`hours.modes.${value}`),
        }))}
        value={mode}
        onChange={(nextMode) => nextMode !== mode && setShifts(SHIFTS_BY_MODE[nextMode])}
      />
      {mode === 'shifts' &&
        shifts.map((shift, index) => (
          <ShiftFields
            key={index}
            shift={shift}
            onChange={(nextShift) => replaceShift(index, [nextShift])}
            onRemove={shifts.length > 1 && (() => replaceShift(index, []))}
          />
        ))}
      {mode === 'shifts' && shifts.length < MAX_SHIFT_COUNT && (
        <Button
          variant="link"
          icon="add"
          label={t('hours.addShift')}
          onPress={() => setShifts([...shifts, ADDED_SHIFT])}
        />
      )}
    </Sheet>
  );
}

/**
 * Without `initialShifts`, it suggests office hours.
 * @returns {Promise<{ days: number[], shifts: { open: string, close: string }[] } | undefined>}
 */
export function editDayHours({ day, initialShifts }) {
  return openModal(DayHoursModal, { day, initialShifts });
}

const styles = StyleSheet.create({
  time: { flex: 1 },
});
