import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddFriend, useRemoveFriend } from '../../hooks/people/usePeople';
import { Row, WriteButton } from '../ui';

/** Answers the friend request that `member` has sent. */
export function FriendRequestButtons({ member }) {
  const { t } = useTranslation('people');
  const addFriend = useAddFriend();
  const removeFriend = useRemoveFriend();
  const sharedProps = {
    isCompact: true,
    disabled: addFriend.isPending || removeFriend.isPending,
    style: styles.button,
  };

  return (
    <Row>
      <WriteButton
        {...sharedProps}
        variant="secondary"
        label={t('decline')}
        onPress={() => removeFriend.mutate(member.id)}
      />
      <WriteButton
        {...sharedProps}
        label={t('accept')}
        onPress={() => addFriend.mutate(member.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
