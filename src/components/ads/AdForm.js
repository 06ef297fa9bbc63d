import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AD_CATEGORIES } from '../../constants/ads';
import { LIMITS } from '../../constants/limits';
import { useSaveAd } from '../../hooks/ads/useAds';
import { useArea } from '../../hooks/catalog/useArea';
import { useFormDraft } from '../../hooks/media/useFormDraft';
import { convertToFormFile, useUploads } from '../../hooks/media/useUploads';
import { useClientKey } from '../../hooks/useClientKey';
import { showSuccessToast } from '../../services/toast';
import { useMember } from '../../stores/sessionStore';
import { formatPhone } from '../../utils/format';
import { setFieldErrors, showInvalidFormToast } from '../../utils/forms';
import { parsePrice } from '../../utils/price';
import { PhoneField } from '../forms/PhoneField';
import { PriceField } from '../forms/PriceField';
import { CityField } from '../catalog/CityField';
import { DraftNotice } from '../media/DraftNotice';
import { PhotoField } from '../media/PhotoField';
import { ChoiceField, FormScreen, FormTextField, Notice } from '../ui';

function useDefaultValues(ad = {}) {
  const member = useMember();
  const area = useArea();
  return {
    title: ad.title ?? '',
    description: ad.description ?? '',
    category: ad.category ?? null,
    price: String(ad.price ?? ''),
    city: ad.city ?? area.city,
    photos: ad.photos?.map(convertToFormFile) ?? [],
    contactMethod: ad.contactMethod ?? 'chat',
    phone: formatPhone(ad.phone ?? member.phone ?? ''),
    // As a form value, the key is saved with the draft and survives a restart.
    clientKey: useClientKey(),
  };
}

/** Edits `ad`, or without it a new ad that is kept as a local draft. */
export function AdForm({ title, ad, onSaved }) {
  const { t } = useTranslation('ads');
  const form = useForm({ defaultValues: useDefaultValues(ad) });
  const { control, formState } = form;
  const draft = useFormDraft({ name: 'ad', form, filesField: 'photos', isEnabled: !ad });
  const uploads = useUploads();
  // Saving continues if the member leaves the screen, so this can run after it has closed.
  const saveAd = useSaveAd(() => {
    if (!ad) {
      draft.clearDraft();
    }
    showSuccessToast(t('business:sentForReview'));
  });
  const { field: category } = useController({
    control,
    name: 'category',
    rules: { required: t('business:form.categoryRequired') },
  });
  const { field: contactMethod } = useController({ control, name: 'contactMethod' });

  async function submitAd({ photos, price, ...fields }) {
    const photoIds = await uploads.uploadFiles(photos);
    if (photoIds) {
      saveAd.mutate(
        { adId: ad?.id, input: { ...fields, photoIds, price: parsePrice(price) } },
        { onSuccess: () => onSaved(), onError: (error) => setFieldErrors(form, error) },
      );
    }
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('business:submitForReview')}
      isDirty={Boolean(ad) && formState.isDirty}
      isSubmitDisabled={Boolean(ad) && !formState.isDirty}
      isBusy={uploads.isUploading || saveAd.isPending}
      onSubmit={form.handleSubmit(submitAd, showInvalidFormToast)}
    >
      <PhotoField
        control={control}
        name="photos"
        label={t('business:fields.photos')}
        hint={t('business:form.photosHint')}
        maxCount={LIMITS.AdInput.photoIds.maxItems}
        uploads={uploads}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        limits={LIMITS.AdInput.title}
      />
      <ChoiceField
        label={t('business:fields.category')}
        options={Object.entries(AD_CATEGORIES).map(([value, { icon }]) => ({
          value,
          icon,
          label: t(`categories.${value}`),
        }))}
        value={category.value}
        error={formState.errors.category?.message}
        onChange={category.onChange}
      />
      <PriceField
        control={control}
        isOptional
        label={t('form.price')}
        hint={t('form.priceHint')}
        limits={LIMITS.AdInput.price}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('business:fields.description')}
        placeholder={t('form.descriptionPlaceholder')}
        limits={LIMITS.AdInput.description}
        multiline
      />
      <CityField control={control} />
      <ChoiceField
        label={t('form.contactMethod')}
        options={[
          { value: 'chat', icon: 'chatbubble', label: t('form.byChat') },
          { value: 'phone', icon: 'call', label: t('form.byPhone') },
        ]}
        value={contactMethod.value}
        onChange={contactMethod.onChange}
      />
      {contactMethod.value === 'phone' && (
        <PhoneField
          control={control}
          hint={t('form.phoneHint')}
          limits={{ ...LIMITS.AdInput.phone, minLength: 1 }}
        />
      )}
      <Notice icon="shield-checkmark-outline" text={t(ad ? 'form.editNotice' : 'form.notice')} />
      <DraftNotice draft={draft} />
    </FormScreen>
  );
}
