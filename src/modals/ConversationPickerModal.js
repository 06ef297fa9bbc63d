import { useTranslation } from 'react-i18next';
import { ConversationList } from '../components/chat/ConversationList';
import { Sheet } from '../components/ui';
import { openModal } from '../stores/modalStore';

function ConversationPickerModal({ onClose }) {
  const { t } = useTranslation('chat');
  return (
    <Sheet isTall title={t('sendToChat')} onClose={onClose}>
      <ConversationList requiresOpenThread onSelect={onClose} />
    </Sheet>
  );
}

/** @returns {Promise<string | undefined>} The id of the chosen conversation. */
export function pickConversation() {
  return openModal(ConversationPickerModal);
}
