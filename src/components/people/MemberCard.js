import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { Avatar, Card, Column, ListRow, Row } from '../ui';
import { FriendRequestButtons } from './FriendRequestButtons';

/** A member in a list. `action` is a compact button beside the name. */
export function MemberCard({ member, action }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const status = member.friendship !== 'none' && t(`friendship.${member.friendship}`);

  return (
    <Card isPadded={false}>
      <Row gap={0} style={action && styles.withAction}>
        <ListRow
          leading={<Avatar name={member.displayName} url={member.avatar?.thumbUrl} size={46} />}
          title={member.displayName}
          subtitle={joinDetails(getCityName(member.city), status)}
          trailing={action ? null : undefined}
          style={styles.member}
          onPress={() => navigation.navigate('Member', { memberId: member.id })}
        />
        {action}
      </Row>
      {member.friendship === 'received' && (
        <Column style={styles.request}>
          <FriendRequestButtons member={member} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  member: { flex: 1 },
  withAction: { paddingRight: 12 },
  request: { paddingHorizontal: 14, paddingBottom: 14 },
});
