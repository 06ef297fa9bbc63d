import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PermitField } from '../../components/business/PermitField';
import { PhoneField } from '../../components/forms/PhoneField';
import { ListingRow } from '../../components/catalog/ListingRow';
import { Card, FormScreen, FormTextField, Notice } from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useCreateClaim } from '../../hooks/business/useOwnedListings';
import { useListing } from '../../hooks/catalog/useListings';
import { showSuccessToast } from '../../services/toast';
import { useMember } from '../../stores/sessionStore';
import { formatPhone } from '../../utils/format';
import { setFieldErrors } from '../../utils/forms';

export function ClaimListingScreen({ navigation, route }) {
  const { t } = useTranslation('business');
  const { listingId } = route.params;
  const { data: listing } = useListing(listingId);
  const createClaim = useCreateClaim();
  const form = useForm({
    defaultValues: { phone: formatPhone(useMember().phone ?? ''), evidence: '', permitNumber: '' },
  });

  function handleSuccess() {
    showSuccessToast(t('sentForReview'));
    navigation.popTo('MyListings');
  }

  function submitClaim(values) {
    createClaim.mutate(
      { ...values, listingId },
      { onSuccess: handleSuccess, onError: (error) => setFieldErrors(form, error) },
    );
  }

  return (
    <FormScreen
      title={t('claim.title')}
      submitLabel={t('submitForReview')}
      isDirty={form.formState.isDirty}
      isBusy={createClaim.isPending}
      onSubmit={form.handleSubmit(submitClaim)}
    >
      {listing && (
        <Card isPadded={false}>
          <ListingRow listing={listing} />
        </Card>
      )}
      <PhoneField
        control={form.control}
        hint={t('claim.phoneHint')}
        limits={LIMITS.ClaimInput.phone}
      />
      {listing?.category === 'housing' && <PermitField control={form.control} isRequired />}
      <FormTextField
        control={form.control}
        name="evidence"
        label={t('claim.evidence')}
        placeholder={t('claim.evidencePlaceholder')}
        limits={LIMITS.ClaimInput.evidence}
        multiline
      />
      <Notice icon="shield-checkmark-outline" text={t('claim.notice')} />
    </FormScreen>
  );
}
