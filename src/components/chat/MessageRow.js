import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMessageStatus, useSendMessage } from '../../hooks/chat/useMessages';
import { removePendingMessage } from '../../stores/pendingMessageStore';
import { formatTime } from '../../utils/dates';
import { Button, Column, Icon, Row, Text, WriteButton } from '../ui';
import { LocationCard } from './LocationCard';
import { SharedEventCard, SharedListingCard } from './SharedCard';
import { TextBubble } from './TextBubble';

const CARD_COMPONENTS = {
  listing: SharedListingCard,
  event: SharedEventCard,
  location: LocationCard,
};

const STATUS_ICONS = {
  sending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

function MessageTime({ message, status, color }) {
  const { t } = useTranslation('chat');
  return (
    <Row gap={3}>
      <Text variant="small" color={color}>
        {formatTime(message.createdAt)}
      </Text>
      {message.isOwn && (
        <View accessible role="img" aria-label={t(`statuses.${status}`)}>
          <Icon name={STATUS_ICONS[status]} size={15} color={color} />
        </View>
      )}
    </Row>
  );
}

function FailureActions({ message }) {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();
  return (
    <Row gap={14} wrap justify="flex-end">
      <Text role="alert" variant="caption" color="danger">
        {t('chat:statuses.failed')}
      </Text>
      <Button
        variant="link"
        label={t('delete')}
        onPress={() => removePendingMessage(message.clientKey)}
      />
      <WriteButton variant="link" label={t('retry')} onPress={() => sendMessage.mutate(message)} />
    </Row>
  );
}

export function MessageRow({ message, peerReadMessageId }) {
  const status = useMessageStatus(message, peerReadMessageId);
  const CardComponent = CARD_COMPONENTS[message.kind];

  return (
    <Column gap={3} align={message.isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {CardComponent ? (
        <>
          <CardComponent message={message} />
          <MessageTime message={message} status={status} color="textMuted" />
        </>
      ) : (
        <TextBubble message={message}>
          <MessageTime
            message={message}
            status={status}
            color={message.isOwn ? 'onSelected' : 'textMuted'}
          />
        </TextBubble>
      )}
      {status === 'failed' && <FailureActions message={message} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
});
