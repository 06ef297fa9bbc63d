import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';

/**
 * A modal for `openModal` that edits the date or the time of `value` on Turkey's clock.
 * @param {{ title: string, mode: 'date' | 'time', value: Date, minimumDate?: Date,
 *   maximumDate?: Date, onClose: (value?: Date) => void }} props
 */
export function DateTimePicker({ title, value, onClose, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  const sharedProps = { ...pickerProps, value: selectedValue, timeZoneName: 'Europe/Istanbul' };

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        {...sharedProps}
        is24Hour
        onValueChange={(_event, date) => onClose(date)}
        onDismiss={() => onClose()}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={() => onClose(selectedValue)} />}
    >
      <NativePicker
        {...sharedProps}
        display="spinner"
        locale={i18n.language}
        onValueChange={(_event, date) => setSelectedValue(date)}
      />
    </Sheet>
  );
}
