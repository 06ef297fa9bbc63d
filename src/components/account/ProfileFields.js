import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../constants/limits';
import { CityField } from '../catalog/CityField';
import { FormTextField } from '../ui';

export function ProfileFields({ control }) {
  const { t } = useTranslation('account');
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        limits={LIMITS.AccountChanges.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CityField control={control} />
    </>
  );
}
