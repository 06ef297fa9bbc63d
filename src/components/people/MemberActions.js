import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenConversation } from '../../hooks/chat/useConversations';
import { useAddFriend, useRemoveFriend } from '../../hooks/people/usePeople';
import { Column, Row, WriteButton } from '../ui';
import { FollowButton } from './FollowButton';
import { FriendRequestButtons } from './FriendRequestButtons';

/** The buttons on another member's profile, which depend on the state of the friendship. */
export function MemberActions({ member }) {
  const { t } = useTranslation('people');
  const addFriend = useAddFriend();
  const removeFriend = useRemoveFriend();
  const openConversation = useOpenConversation();
  const mainButtons = {
    none: {
      icon: 'person-add',
      label: t('addFriend'),
      isBusy: addFriend.isPending,
      onPress: () => addFriend.mutate(member.id),
    },
    requested: {
      variant: 'secondary',
      label: t('cancelRequest'),
      isBusy: removeFriend.isPending,
      onPress: () => removeFriend.mutate(member.id),
    },
    accepted: {
      icon: 'chatbubble',
      label: t('chat:messageAction'),
      isBusy: openConversation.isPending,
      onPress: () => openConversation.mutate({ kind: 'friend', subjectId: member.id }),
    },
  };

  if (member.friendship === 'received') {
    return (
      <Column gap={8}>
        <FriendRequestButtons member={member} />
        <FollowButton member={member} />
      </Column>
    );
  }
  return (
    <Row wrap>
      <WriteButton isCompact style={styles.button} {...mainButtons[member.friendship]} />
      <FollowButton member={member} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
