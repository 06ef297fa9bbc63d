import { View } from 'react-native';
import { Column, Text } from '../ui';
import { TicketMessage } from './TicketMessage';

/** `onLastReplyLayout` receives the vertical offset of the latest reply. */
export function TicketThread({ ticket, onLastReplyLayout }) {
  const lastReply = ticket.messages.slice(1).at(-1);

  return (
    <Column gap={12}>
      <Text role="heading" variant="section">
        {ticket.subject}
      </Text>

      {ticket.messages.map((message) => (
        <View
          key={message.id}
          onLayout={({ nativeEvent }) =>
            message === lastReply && onLastReplyLayout?.(nativeEvent.layout.y)
          }
        >
          <TicketMessage message={message} author={ticket.author} />
        </View>
      ))}
    </Column>
  );
}
