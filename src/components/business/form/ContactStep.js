import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PRICE_LEVELS } from '../../../constants/categories';
import { LIMITS } from '../../../constants/limits';
import { formatPriceLevel } from '../../../utils/format';
import { FormUrlField } from '../../forms/FormUrlField';
import { PhoneField } from '../../forms/PhoneField';
import { ChoiceField } from '../../ui';
import { PermitField } from '../PermitField';

export function ContactStep({ form: { control, getValues }, hasOwner }) {
  const { t } = useTranslation('business');
  const { field: priceLevel } = useController({ control, name: 'priceLevel' });
  const minLength = hasOwner ? 1 : 0;

  return (
    <>
      <PhoneField control={control} limits={{ ...LIMITS.ListingInput.phone, minLength }} />
      <FormUrlField
        control={control}
        name="website"
        label={t('fields.website')}
        hint={t('form.optional')}
        limits={LIMITS.ListingInput.website}
      />
      {getValues('category') === 'housing' && (
        <PermitField control={control} isRequired={hasOwner} />
      )}
      <ChoiceField
        label={t('fields.priceLevel')}
        options={PRICE_LEVELS.map((value) => ({
          value,
          label: `${formatPriceLevel(value)} ${t(`catalog:priceLevels.${value}`)}`,
        }))}
        value={priceLevel.value}
        onChange={(value) => priceLevel.onChange(value === priceLevel.value ? null : value)}
      />
    </>
  );
}
