import { useTranslation } from 'react-i18next';
import { useTicket } from '../../hooks/help/useTickets';
import { Notice, QueryScreen, Screen, ScrollContent, StatusBadge } from '../ui';
import { TicketReplyForm } from './TicketReplyForm';
import { TicketThread } from './TicketThread';

/** The screen of a ticket for `viewerRole`. `closedAction` is shown below a closed ticket. */
export function TicketView({ ticketId, viewerRole, closedAction }) {
  const { t } = useTranslation('help');
  const title = t('ticketNumber', { number: ticketId });

  return (
    <QueryScreen query={useTicket(viewerRole, ticketId)} title={title}>
      {(ticket) =>
        ticket.status === 'closed' ? (
          <Screen title={title} actions={<StatusBadge namespace="help" status="closed" />}>
            <ScrollContent>
              <TicketThread ticket={ticket} />
              <Notice tone="neutral" icon="checkmark-done" text={t('closedNotice')} />
              {closedAction}
            </ScrollContent>
          </Screen>
        ) : (
          <TicketReplyForm key={ticketId} title={title} ticket={ticket} viewerRole={viewerRole} />
        )
      }
    </QueryScreen>
  );
}
