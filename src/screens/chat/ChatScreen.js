import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChatThread } from '../../components/chat/ChatThread';
import { ComposerScreen } from '../../components/chat/ComposerScreen';
import { ConversationMenuButton } from '../../components/chat/ConversationMenuButton';
import { ThreadSkeleton } from '../../components/chat/ThreadSkeleton';
import { Avatar, Screen, Touchable } from '../../components/ui';
import { needsFallback, QueryFallback } from '../../components/ui/QueryFallback';
import { useConversation } from '../../hooks/chat/useConversations';
import { showPhotos } from '../../modals/PhotoViewerModal';
import { MIN_TOUCH_SIZE } from '../../theme';

/** Opens a member's profile, or the photo of a match, whose account must stay hidden. */
function PeerAvatar({ conversation: { kind, peer } }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const action =
    kind === 'match'
      ? { 'aria-label': t('gallery:photo'), onPress: () => showPhotos([peer.avatar.url]) }
      : {
          'aria-label': t('viewProfile'),
          onPress: () => navigation.navigate('Member', { memberId: peer.id }),
        };
  return (
    <Touchable style={styles.avatar} {...action}>
      <Avatar name={peer.displayName} url={peer.avatar?.thumbUrl} size={38} />
    </Touchable>
  );
}

export function ChatScreen({ route }) {
  const { t } = useTranslation('chat');
  const query = useConversation(route.params.conversationId);

  if (needsFallback(query)) {
    return (
      <Screen title={t('title')}>
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      </Screen>
    );
  }

  const conversation = query.data;

  return (
    <ComposerScreen
      title={conversation.peer.displayName}
      leading={<PeerAvatar conversation={conversation} />}
      actions={<ConversationMenuButton conversation={conversation} />}
    >
      <ChatThread key={conversation.id} conversation={conversation} />
    </ComposerScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
