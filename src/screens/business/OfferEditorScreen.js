import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PriceField } from '../../components/forms/PriceField';
import { StepperRow } from '../../components/forms/StepperRow';
import { PhotoField } from '../../components/media/PhotoField';
import {
  Card,
  FormScreen,
  FormTextField,
  Notice,
  QueryScreen,
  WriteButton,
} from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useDeleteOffer, useOffers, useSaveOffer } from '../../hooks/business/useOffers';
import { convertToFormFile, useUploads } from '../../hooks/media/useUploads';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { setFieldErrors, showInvalidFormToast } from '../../utils/forms';
import { parsePrice } from '../../utils/price';

function createFormValues({ name = '', price = '', capacity = 2, quantity = 1, photo } = {}) {
  return {
    name,
    price: String(price),
    capacity,
    quantity: String(quantity),
    photos: photo ? [convertToFormFile(photo)] : [],
  };
}

function isValidQuantity(quantity) {
  const { minimum, maximum } = LIMITS.OfferInput.quantity;
  return Number.isInteger(quantity) && quantity >= minimum && quantity <= maximum;
}

function OfferForm({ title, listingId, kind, offer }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const form = useForm({ defaultValues: createFormValues(offer) });
  const { control, handleSubmit, formState } = form;
  const uploads = useUploads();
  const saveOffer = useSaveOffer();
  const deleteOffer = useDeleteOffer();
  const offerKey = { listingId, offerId: offer?.id };
  const closeOnSuccess = { onSuccess: () => navigation.goBack() };
  const deleteAction = useDeleteAction({
    title: t('offers.deleteTitle'),
    onDelete: () => deleteOffer.mutate(offerKey, closeOnSuccess),
  });

  async function submitOffer({ photos, price, quantity, ...fields }) {
    const photoIds = await uploads.uploadFiles(photos);
    if (photoIds) {
      const input = {
        ...fields,
        price: parsePrice(price),
        quantity: Number(quantity),
        photoId: photoIds[0],
      };
      saveOffer.mutate(
        { ...offerKey, input },
        { ...closeOnSuccess, onError: (error) => setFieldErrors(form, error) },
      );
    }
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('common:save')}
      isDirty={formState.isDirty}
      isBusy={uploads.isUploading || saveOffer.isPending || deleteOffer.isPending}
      onSubmit={handleSubmit(submitOffer, showInvalidFormToast)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('offers.namePlaceholder', { context: kind })}
        limits={LIMITS.OfferInput.name}
      />
      <PriceField
        control={control}
        label={t('offers.price', { context: kind })}
        limits={LIMITS.OfferInput.price}
      />
      <Card isPadded={false}>
        <StepperRow
          control={control}
          name="capacity"
          title={t('bookings:guests', { context: kind })}
          subtitle={t('offers.capacityHint')}
          limits={LIMITS.OfferInput.capacity}
        />
      </Card>
      <FormTextField
        control={control}
        name="quantity"
        label={t('offers.quantity')}
        hint={t('offers.quantityHint')}
        inputMode="numeric"
        rules={{
          validate: (text) =>
            isValidQuantity(Number(text)) ||
            t('offers.quantityOutOfRange', LIMITS.OfferInput.quantity),
        }}
      />
      <PhotoField
        control={control}
        name="photos"
        label={t('offers.photo')}
        maxCount={1}
        uploads={uploads}
      />
      <Notice text={t('offers.notice')} />
      {offer && (
        <WriteButton variant="danger" label={deleteAction.label} onPress={deleteAction.onPress} />
      )}
    </FormScreen>
  );
}

export function OfferEditorScreen({ route }) {
  const { t } = useTranslation('business');
  const { listingId, offerId, kind } = route.params;
  const title = t(offerId ? 'offers.edit' : 'offers.add');
  return (
    <QueryScreen query={useOffers(listingId)} title={title}>
      {(offers) => (
        <OfferForm
          title={title}
          listingId={listingId}
          kind={kind}
          offer={offers.find(({ id }) => id === offerId)}
        />
      )}
    </QueryScreen>
  );
}
