import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/media/PhotoField';
import { FormScreen, FormTextField, Notice } from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useCreateTicket } from '../../hooks/help/useTickets';
import { useUploads } from '../../hooks/media/useUploads';
import { showSuccessToast } from '../../services/toast';

export function NewTicketScreen({ navigation, route }) {
  const { t } = useTranslation('help');
  const uploads = useUploads();
  const createMutation = useCreateTicket();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { subject: route.params?.subject ?? '', text: '', screenshots: [] },
  });

  function handleSuccess(ticket) {
    showSuccessToast(t('form.sent'));
    navigation.replace('Ticket', { ticketId: ticket.id });
  }

  async function submitTicket({ screenshots, ...fields }) {
    const mediaIds = await uploads.uploadFiles(screenshots);
    if (mediaIds) {
      createMutation.mutate({ ...fields, screenshotId: mediaIds[0] }, { onSuccess: handleSuccess });
    }
  }

  return (
    <FormScreen
      title={t('newTicket')}
      submitLabel={t('form.send')}
      isDirty={formState.isDirty}
      isBusy={uploads.isUploading || createMutation.isPending}
      onSubmit={handleSubmit(submitTicket)}
    >
      <FormTextField
        control={control}
        name="subject"
        label={t('form.subject')}
        limits={LIMITS.TicketInput.subject}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('form.text')}
        placeholder={t('form.placeholder')}
        limits={LIMITS.TicketInput.text}
        multiline
      />
      <PhotoField
        control={control}
        name="screenshots"
        label={t('form.screenshot')}
        hint={t('form.screenshotHint')}
        maxCount={1}
        uploads={uploads}
      />
      <Notice tone="warning" icon="call-outline" text={t('form.emergency')} />
    </FormScreen>
  );
}
