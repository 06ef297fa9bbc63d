import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChatThread } from '../../components/chat/ChatThread';
import { ComposerScreen } from '../../components/chat/ComposerScreen';
import { ConversationMenuButton } from '../../components/chat/ConversationMenuButton';
import { ThreadSkeleton } from '../../components/chat/ThreadSkeleton';
import { Avatar, Screen } from '../../components/ui';
import { needsFallback, QueryFallback } from '../../components/ui/QueryFallback';
import { useConversation } from '../../hooks/chat/useConversations';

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
  const { displayName, avatar } = conversation.peer;
  return (
    <ComposerScreen
      title={displayName}
      leading={
        <View style={styles.avatar}>
          <Avatar name={displayName} url={avatar?.thumbUrl} size={38} />
        </View>
      }
      actions={<ConversationMenuButton conversation={conversation} />}
    >
      <ChatThread key={conversation.id} conversation={conversation} />
    </ComposerScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { marginRight: 6 },
});
