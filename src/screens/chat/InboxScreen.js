import { useTranslation } from 'react-i18next';
import { ConversationCard } from '../../components/chat/ConversationCard';
import { FindPeopleButton } from '../../components/people/FindPeopleButton';
import { EmptyState, IconButton, PagedList, Screen } from '../../components/ui';
import { useConversations } from '../../hooks/chat/useConversations';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('chat');
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          variant="header"
          icon="people-outline"
          label={t('people:lists.friends.title')}
          onPress={() => navigation.navigate('Friends')}
        />
      }
    >
      <PagedList
        query={useConversations()}
        gap={8}
        renderItem={(conversation) => (
          <ConversationCard
            conversation={conversation}
            onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
          />
        )}
        empty={
          <EmptyState artwork="messages" title={t('empty.title')} message={t('empty.message')}>
            <FindPeopleButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
