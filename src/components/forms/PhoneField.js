import { useTranslation } from 'react-i18next';
import { FormTextField } from '../ui';

export function PhoneField(props) {
  const { t } = useTranslation('business');
  return (
    <FormTextField
      name="phone"
      label={t('fields.phone')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}
