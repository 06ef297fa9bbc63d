import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCancelSignUp, useUpdateAccount } from '../../hooks/account/useAccount';
import { useArea } from '../../hooks/catalog/useArea';
import { Button } from '../ui';
import { ProfileFields } from './ProfileFields';
import { StepHeading } from './StepHeading';

/** Asks a new account for its display name and city. */
export function ProfileStep({ onSaved, onCancelled }) {
  const { t } = useTranslation('account');
  const { city } = useArea();
  const updateAccount = useUpdateAccount();
  const cancellation = useCancelSignUp();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '', city } });

  return (
    <>
      <StepHeading title={t('welcome.title')} message={t('welcome.message')} />
      <ProfileFields control={control} />
      <Button
        label={t('common:continue')}
        isBusy={updateAccount.isPending}
        onPress={handleSubmit((changes) => updateAccount.mutate(changes, { onSuccess: onSaved }))}
      />
      <Button
        variant="link"
        label={t('welcome.otherAccount')}
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate(undefined, { onSuccess: onCancelled })}
      />
    </>
  );
}
