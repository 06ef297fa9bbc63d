import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, Sheet, WriteButton } from '../components/ui';
import { LIMITS } from '../constants/limits';
import { openModal } from '../stores/modalStore';

function ReasonModal({ title, hint, submitLabel, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { reason: '' } });

  async function submitReason({ reason }) {
    try {
      await onSubmit(reason);
      onClose(true);
    } catch (error) {
      setError('reason', { message: error.message });
    }
  }

  const submitButton = (
    <WriteButton
      variant="danger"
      label={submitLabel}
      isBusy={formState.isSubmitting}
      onPress={handleSubmit(submitReason)}
    />
  );
  return (
    <Sheet title={title} footer={submitButton} onClose={onClose}>
      <FormTextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={hint}
        limits={LIMITS.ReasonInput.reason}
        multiline
        autoFocus
      />
    </Sheet>
  );
}

/**
 * Asks for the reason of a rejection or cancellation. The text stays if `onSubmit` rejects.
 * @param {{ title: string, hint: string, submitLabel: string, onSubmit: (reason: string) => Promise }} props
 * @returns {Promise<true | undefined>}
 */
export function askForReason(props) {
  return openModal(ReasonModal, props);
}
