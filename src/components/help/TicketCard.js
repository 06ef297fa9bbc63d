import { StyleSheet } from 'react-native';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { Avatar, Card, Column, Row, StatusBadge, Text } from '../ui';

export function TicketCard({ ticket, showsAuthor = false, onPress }) {
  const { displayName, avatar } = ticket.author;
  return (
    <Card style={styles.card} onPress={onPress}>
      <Row gap={10}>
        {showsAuthor && <Avatar name={displayName} url={avatar?.thumbUrl} />}
        <Column fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {ticket.subject}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(formatTimeAgo(ticket.updatedAt), showsAuthor && displayName)}
          </Text>
        </Column>
        {!showsAuthor && <StatusBadge namespace="help" status={ticket.status} />}
      </Row>
      <Text numberOfLines={2}>{ticket.lastText}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
