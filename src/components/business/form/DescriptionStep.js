import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../constants/limits';
import { PhotoField } from '../../media/PhotoField';
import { Button, FormTextField } from '../../ui';

export const TRANSLATION_FIELDS = [
  'nameEn',
  'nameRu',
  'descriptionTr',
  'descriptionRu',
  'alternativeNames',
];
const SINGLE_LINE_FIELDS = ['nameEn', 'nameRu'];

export function DescriptionStep({ form: { control, getValues }, uploads }) {
  const { t } = useTranslation('business');
  const [showsTranslations, setShowsTranslations] = useState(
    getValues(TRANSLATION_FIELDS).some(Boolean),
  );

  return (
    <>
      <PhotoField
        control={control}
        name="photos"
        label={t('fields.photos')}
        hint={t('form.photosHint')}
        maxCount={LIMITS.ListingInput.photoIds.maxItems}
        uploads={uploads}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        placeholder={t('form.descriptionPlaceholder')}
        limits={LIMITS.ListingInput.description}
        multiline
      />
      {showsTranslations ? (
        TRANSLATION_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`fields.${name}`)}
            hint={name === 'alternativeNames' ? t('form.alternativeNamesHint') : undefined}
            limits={LIMITS.ListingInput[name]}
            multiline={!SINGLE_LINE_FIELDS.includes(name)}
          />
        ))
      ) : (
        <Button
          variant="secondary"
          icon="language"
          label={t('form.addTranslations')}
          onPress={() => setShowsTranslations(true)}
        />
      )}
    </>
  );
}
