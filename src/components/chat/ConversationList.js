import { useTranslation } from 'react-i18next';
import { useConversations } from '../../hooks/chat/useConversations';
import { EmptyState, PagedList } from '../ui';
import { ConversationCard } from './ConversationCard';

/** `onSelect` receives a conversation's id. With `requiresOpenThread`, a closed one is disabled. */
export function ConversationList({ requiresOpenThread = false, emptyAction, onSelect }) {
  const { t } = useTranslation('chat');
  return (
    <PagedList
      query={useConversations()}
      gap={8}
      renderItem={(conversation) => (
        <ConversationCard
          conversation={conversation}
          disabled={requiresOpenThread && conversation.isClosed}
          onPress={() => onSelect(conversation.id)}
        />
      )}
      empty={
        <EmptyState artwork="messages" title={t('empty.title')} message={t('empty.message')}>
          {emptyAction}
        </EmptyState>
      }
    />
  );
}
