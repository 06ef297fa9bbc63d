import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField } from '../../components/catalog/CityField';
import { ListingField } from '../../components/catalog/ListingField';
import { PhotoField } from '../../components/media/PhotoField';
import { FormScreen, FormTextField, Notice } from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useArea } from '../../hooks/catalog/useArea';
import { useSubmitPhoto } from '../../hooks/gallery/useGallery';
import { useUploads } from '../../hooks/media/useUploads';
import { showSuccessToast } from '../../services/toast';

export function NewGalleryPhotoScreen({ navigation }) {
  const { t } = useTranslation('gallery');
  const area = useArea();
  const uploads = useUploads();
  const submitPhoto = useSubmitPhoto();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { photos: [], caption: '', listingId: null, city: area.city },
  });
  const listingId = useWatch({ control, name: 'listingId' });

  function showOwnPhotos() {
    showSuccessToast(t('submitted'));
    navigation.popTo('Tabs', { screen: 'Community', params: { segment: 'gallery', scope: 'own' } });
  }

  async function submitForm({ photos, caption, city }) {
    const mediaIds = await uploads.uploadFiles(photos);
    if (mediaIds) {
      const location = listingId ? { listingId } : { city };
      submitPhoto.mutate(
        { mediaId: mediaIds[0], caption, ...location },
        { onSuccess: showOwnPhotos },
      );
    }
  }

  return (
    <FormScreen
      title={t('add')}
      submitLabel={t('submit')}
      isDirty={formState.isDirty}
      isBusy={uploads.isUploading || submitPhoto.isPending}
      onSubmit={handleSubmit(submitForm)}
    >
      <PhotoField
        control={control}
        name="photos"
        label={t('photo')}
        rules={{ required: t('media:photoRequired') }}
        maxCount={1}
        uploads={uploads}
      />
      <FormTextField
        control={control}
        name="caption"
        label={t('caption')}
        placeholder={t('captionPlaceholder')}
        limits={LIMITS.GalleryPhotoInput.caption}
        multiline
      />
      <ListingField control={control} name="listingId" label={t('tips:place')} />
      {!listingId && <CityField control={control} />}
      <Notice text={t('reviewNotice')} />
    </FormScreen>
  );
}
