import { Column, Row, StatusBadge, Text } from '../ui';
import { TicketMessage } from './TicketMessage';

export function TicketThread({ ticket }) {
  return (
    <Column gap={12}>
      <Row align="flex-start">
        <Column fill>
          <Text role="heading" variant="section">
            {ticket.subject}
          </Text>
        </Column>
        <StatusBadge namespace="help" status={ticket.status} />
      </Row>
      {ticket.messages.map((message) => (
        <TicketMessage key={message.id} message={message} author={ticket.author} />
      ))}
    </Column>
  );
}
