import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickLocation } from '../../modals/LocationPickerModal';
import { SelectField } from '../ui';

/** A required form field whose value is a TripPoint. `origin` is where the search starts. */
export function LocationField({ control, name, label, origin, validate }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('form.required'), validate },
  });

  async function chooseLocation() {
    const location = await pickLocation({ title: label, origin: { ...origin, ...field.value } });
    if (location) {
      field.onChange({ lat: location.lat, lng: location.lng, text: location.text });
    }
  }

  return (
    <SelectField
      label={label}
      icon="location-outline"
      value={field.value?.text}
      placeholder={t('business:location.placeholder')}
      error={fieldState.error?.message}
      onPress={chooseLocation}
    />
  );
}
