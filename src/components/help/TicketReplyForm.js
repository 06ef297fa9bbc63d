import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../constants/limits';
import { useCloseTicket, useReplyToTicket } from '../../hooks/help/useTickets';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { Button, FormScreen, FormTextField, StatusBadge } from '../ui';
import { TicketThread } from './TicketThread';

export function TicketReplyForm({ title, ticket, viewerRole }) {
  const { t } = useTranslation('help');
  const scrollRef = useRef(null);
  const replyMutation = useReplyToTicket(viewerRole, ticket.id);
  const closeMutation = useCloseTicket(viewerRole, ticket.id);
  const { control, handleSubmit, reset, formState } = useForm({ defaultValues: { text: '' } });
  const { label, disabled, onPress } = useConfirmedAction({
    label: t('close'),
    title: t('closeTitle'),
    message: t('closeMessage'),
    onConfirm: closeMutation.mutate,
  });

  function submitReply({ text }) {
    replyMutation.mutate(text, { onSuccess: () => reset() });
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      title={title}
      actions={<StatusBadge namespace="help" status={ticket.status} />}
      submitLabel={t('sendReply')}
      isDirty={formState.isDirty}
      isBusy={replyMutation.isPending}
      onSubmit={handleSubmit(submitReply)}
    >
      <TicketThread ticket={ticket} onLastReplyLayout={(y) => scrollRef.current?.scrollTo({ y })} />
      <FormTextField
        control={control}
        name="text"
        label={t('reply')}
        limits={LIMITS.TicketMessageInput.text}
        multiline
      />
      <Button
        variant="secondary"
        icon="checkmark-done"
        label={label}
        disabled={disabled}
        isBusy={closeMutation.isPending}
        onPress={onPress}
      />
    </FormScreen>
  );
}
