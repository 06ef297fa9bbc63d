import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../constants/limits';
import { UTILITIES } from '../../constants/utilities';
import { accents } from '../../theme';
import { joinDetails } from '../../utils/format';
import { getHttpsHost } from '../../utils/links';
import { getCityName } from '../../utils/listingText';
import { CityField } from '../catalog/CityField';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormUrlField } from '../forms/FormUrlField';
import { FormTextField, Notice } from '../ui';

const limits = LIMITS.ProviderInput;
const TEXT_FIELDS = ['name', 'serviceArea', 'serviceAreaTr', 'serviceAreaRu'];
const URL_FIELDS = ['websiteUrl', 'paymentUrl'];

function ProviderFields({ form: { control } }) {
  const { t } = useTranslation('bills');
  return (
    <>
      <FormChoiceField
        control={control}
        name="utility"
        label={t('form.utility')}
        values={Object.keys(UTILITIES)}
        labelPrefix="bills:utilities"
      />
      <CityField control={control} isOptional />
      {TEXT_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`editor.${name}`)}
          limits={limits[name]}
        />
      ))}
      {URL_FIELDS.map((name) => (
        <FormUrlField
          key={name}
          control={control}
          name={name}
          label={t(`editor.${name}`)}
          limits={limits[name]}
        />
      ))}
      <Notice tone="warning" icon="warning-outline" text={t('editor.notice')} />
    </>
  );
}

export const providerEditor = {
  icon: 'receipt',
  color: accents.green,
  Fields: ProviderFields,
  describeItem: ({ utility, name, city, url }) => ({
    ...UTILITIES[utility],
    title: name,
    subtitle: joinDetails(city && getCityName(city), getHttpsHost(url)),
  }),
  convertToForm: ({ utility = 'water', city = null, ...fields }) => ({
    utility,
    city,
    ...Object.fromEntries(
      [...TEXT_FIELDS, ...URL_FIELDS].map((name) => [name, fields[name] ?? '']),
    ),
  }),
  convertToInput: (values) => values,
};
