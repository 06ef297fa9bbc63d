import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeLastMessage } from '../../utils/chatText';
import { formatTimeAgo } from '../../utils/dates';
import { Avatar, Card, Column, CountBadge, Icon, Row, Text } from '../ui';

const KIND_ICONS = { match: 'heart', listing: 'storefront', ad: 'pricetag' };

export function ConversationCard({ conversation, ...props }) {
  const { t } = useTranslation();
  const { kind, peer, subject, unreadCount, activeAt } = conversation;
  const isUnread = unreadCount > 0;

  return (
    <Card style={styles.card} {...props}>
      <Avatar name={peer.displayName} url={peer.avatar?.thumbUrl} size={52} />
      <Column fill gap={2}>
        <Row>
          <Text variant="cardTitle" numberOfLines={1} style={styles.text}>
            {peer.displayName}
          </Text>
          <Text variant="small" color={isUnread ? 'primary' : 'textMuted'}>
            {formatTimeAgo(activeAt)}
          </Text>
        </Row>
        {kind !== 'friend' && (
          <Row gap={4}>
            <Icon name={KIND_ICONS[kind]} size={13} color="primary" />
            <Text variant="small" color="primary" numberOfLines={1} style={styles.text}>
              {subject?.title ?? t('meet:title')}
            </Text>
          </Row>
        )}
        <Row>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.text}
          >
            {describeLastMessage(conversation)}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
