import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../constants/limits';
import { FormTextField } from '../ui';

/** The short-term rental permit number of housing. */
export function PermitField({ control, isRequired }) {
  const { t } = useTranslation('business');
  return (
    <FormTextField
      control={control}
      name="permitNumber"
      label={t('fields.permitNumber')}
      hint={t('form.permitHint')}
      limits={{ ...LIMITS.ListingInput.permitNumber, minLength: isRequired ? 1 : 0 }}
      autoCorrect={false}
    />
  );
}
