import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TicketThread } from '../../components/help/TicketThread';
import {
  FormScreen,
  FormTextField,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonList,
  WriteButton,
} from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useCloseTicket, useReplyToTicket, useTicket } from '../../hooks/help/useTickets';
import { confirmAction } from '../../modals/ConfirmModal';

function TicketReplyForm({ title, ticket, viewerRole }) {
  const { t } = useTranslation('help');
  const replyMutation = useReplyToTicket(viewerRole, ticket.id);
  const closeMutation = useCloseTicket(viewerRole, ticket.id);
  const { control, handleSubmit, reset, formState } = useForm({ defaultValues: { text: '' } });

  function submitReply({ text }) {
    replyMutation.mutate(text, { onSuccess: () => reset() });
  }

  async function confirmClosing() {
    if (
      await confirmAction({
        title: t('closeTitle'),
        message: t('closeMessage'),
        confirmLabel: t('close'),
      })
    ) {
      closeMutation.mutate();
    }
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('sendReply')}
      isDirty={formState.isDirty}
      isBusy={replyMutation.isPending}
      onSubmit={handleSubmit(submitReply)}
    >
      <TicketThread ticket={ticket} />
      <FormTextField
        control={control}
        name="text"
        label={t('reply')}
        limits={LIMITS.TicketMessageInput.text}
        multiline
      />
      <WriteButton
        variant="secondary"
        icon="checkmark-done"
        label={t('close')}
        isBusy={closeMutation.isPending}
        onPress={confirmClosing}
      />
    </FormScreen>
  );
}

/** Shows the member's own ticket, or on the QueuedTicket route any ticket to a moderator. */
export function TicketScreen({ route }) {
  const { t } = useTranslation('help');
  const { ticketId } = route.params;
  const viewerRole = route.name === 'QueuedTicket' ? 'moderator' : 'member';
  const query = useTicket(viewerRole, ticketId);
  const title = t('ticketNumber', { number: ticketId });

  if (query.data && query.data.status !== 'closed') {
    return (
      <TicketReplyForm key={ticketId} title={title} ticket={query.data} viewerRole={viewerRole} />
    );
  }
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<SkeletonList shape="text" count={2} />}>
        {(ticket) => (
          <ScrollContent>
            <TicketThread ticket={ticket} />
            <Notice tone="neutral" icon="checkmark-done" text={t('closedNotice')} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
