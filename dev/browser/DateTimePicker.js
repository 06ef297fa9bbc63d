import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../src/components/ui';
import { createTurkeyInstant, formatTime, getTurkeyDate } from '../../src/utils/dates';

export function DateTimePicker({ title, mode, value, minimumDate, maximumDate, onClose }) {
  const { t } = useTranslation();
  const [parts, setParts] = useState({ date: getTurkeyDate(value), time: formatTime(value) });
  const doneButton = (
    <Button
      label={t('done')}
      disabled={!parts[mode]}
      onPress={() => onClose(createTurkeyInstant(parts.date, parts.time))}
    />
  );

  return (
    <Sheet title={title} footer={doneButton} onClose={onClose}>
      <input
        aria-label={title}
        type={mode}
        value={parts[mode]}
        min={minimumDate && getTurkeyDate(minimumDate)}
        max={maximumDate && getTurkeyDate(maximumDate)}
        style={{ padding: 14, border: 0, borderRadius: 14, font: '20px Manrope_700Bold' }}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
      />
    </Sheet>
  );
}
