import { TicketView } from '../../components/help/TicketView';
import { useQueuePolling } from '../../hooks/moderation/useQueuePolling';

export function QueuedTicketScreen({ route }) {
  useQueuePolling();

  return <TicketView ticketId={route.params.ticketId} viewerRole="moderator" />;
}
