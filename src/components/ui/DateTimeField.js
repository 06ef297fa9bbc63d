import { useDevice } from '../../contexts/DeviceContext';
import { openModal } from '../../stores/modalStore';
import { createTurkeyInstant, formatDate, formatTime, getTurkeyDate } from '../../utils/dates';
import { SelectField } from './SelectField';

const MODES = {
  date: {
    icon: 'calendar-outline',
    formatValue: formatDate,
    createInstant: createTurkeyInstant,
    readInstant: getTurkeyDate,
  },
  time: {
    icon: 'time-outline',
    formatValue: String,
    createInstant: (time) => createTurkeyInstant(getTurkeyDate(), time),
    readInstant: formatTime,
  },
};

/** Edits a YYYY-MM-DD date or an HH:mm time with the system picker. `minDate` and `maxDate` are dates. */
export function DateTimeField({ mode, label, value, onChange, minDate, maxDate, ...props }) {
  const { DateTimePicker } = useDevice();
  const { icon, formatValue, createInstant, readInstant } = MODES[mode];

  async function openPicker() {
    const instant = await openModal(DateTimePicker, {
      title: label,
      mode,
      value: value ? createInstant(value) : new Date(),
      minimumDate: minDate && createTurkeyInstant(minDate),
      maximumDate: maxDate && createTurkeyInstant(maxDate, '23:59'),
    });
    if (instant) {
      onChange(readInstant(instant));
    }
  }

  return (
    <SelectField
      label={label}
      icon={icon}
      value={value && formatValue(value)}
      onPress={openPicker}
      {...props}
    />
  );
}
