import { useTranslation } from 'react-i18next';
import { convertToListingInput } from '../../../utils/listingForm';
import { Notice } from '../../ui';
import { ListingPreview } from '../ListingPreview';

export function PreviewStep({ form, hasOwner }) {
  const { t } = useTranslation('business');
  const values = form.getValues();
  return (
    <>
      {hasOwner && (
        <Notice tone="primary" icon="shield-checkmark-outline" text={t('form.reviewNotice')} />
      )}
      <ListingPreview
        details={convertToListingInput(values)}
        photoUris={values.photos.map(({ uri }) => uri)}
      />
    </>
  );
}
