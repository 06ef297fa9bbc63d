import { useTranslation } from 'react-i18next';
import { ConversationCard } from '../components/chat/ConversationCard';
import { EmptyState, PagedList, Sheet } from '../components/ui';
import { useConversations } from '../hooks/chat/useConversations';
import { openModal } from '../stores/modalStore';

function ConversationPickerModal({ onClose }) {
  const { t } = useTranslation('chat');
  return (
    <Sheet isTall title={t('sendToChat')} onClose={onClose}>
      <PagedList
        query={useConversations()}
        gap={8}
        renderItem={(conversation) => (
          <ConversationCard
            conversation={conversation}
            disabled={conversation.isClosed}
            onPress={() => onClose(conversation.id)}
          />
        )}
        empty={
          <EmptyState artwork="messages" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Sheet>
  );
}

/** @returns {Promise<string | undefined>} The id of the chosen conversation. */
export function pickConversation() {
  return openModal(ConversationPickerModal);
}
