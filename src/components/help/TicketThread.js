import { Column, Row, Text } from '../ui';
import { TicketMessage } from './TicketMessage';
import { TicketStatusBadge } from './TicketStatusBadge';

export function TicketThread({ ticket }) {
  return (
    <Column gap={12}>
      <Row>
        <Column fill>
          <Text role="heading" variant="section">
            {ticket.subject}
          </Text>
        </Column>
        <TicketStatusBadge status={ticket.status} />
      </Row>
      {ticket.messages.map((message) => (
        <TicketMessage key={message.id} message={message} author={ticket.author} />
      ))}
    </Column>
  );
}
