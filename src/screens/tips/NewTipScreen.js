import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField } from '../../components/catalog/CityField';
import { ListingField } from '../../components/catalog/ListingField';
import { Stars } from '../../components/tips/Stars';
import { Card, Field, FormScreen, FormTextField } from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useArea } from '../../hooks/catalog/useArea';
import { useListing } from '../../hooks/catalog/useListings';
import { useCreateTip } from '../../hooks/tips/useTips';
import { showSuccessToast } from '../../services/toast';
import { useMember } from '../../stores/sessionStore';

export function NewTipScreen({ navigation, route }) {
  const { t } = useTranslation('tips');
  const member = useMember();
  const area = useArea();
  const createTip = useCreateTip();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      text: '',
      listingId: route.params?.listingId ?? null,
      city: area.city,
      rating: null,
    },
  });
  const { field: ratingField } = useController({ control, name: 'rating' });
  const listingId = useWatch({ control, name: 'listingId' });
  const { data: listing } = useListing(listingId);
  const canRate = Boolean(listing) && listing.ownerId !== member.id;

  function handleSuccess() {
    showSuccessToast(t('posted'));
    navigation.goBack();
  }

  function submitTip({ text, city, rating }) {
    const subject = listingId
      ? { listingId, rating: (canRate && rating) || undefined }
      : { city: city ?? undefined };
    createTip.mutate({ text, ...subject }, { onSuccess: handleSuccess });
  }

  return (
    <FormScreen
      title={t('write')}
      submitLabel={t('post')}
      isDirty={formState.isDirty}
      isBusy={createTip.isPending}
      onSubmit={handleSubmit(submitTip)}
    >
      <ListingField control={control} name="listingId" label={t('place')} />
      {!listingId && <CityField control={control} isOptional />}
      {canRate && (
        <Field label={t('rating')}>
          <Card>
            <Stars value={ratingField.value} onChange={ratingField.onChange} />
          </Card>
        </Field>
      )}
      <FormTextField
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('placeholder')}
        limits={LIMITS.TipInput.text}
        multiline
      />
    </FormScreen>
  );
}
