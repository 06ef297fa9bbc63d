import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { pickConversation } from '../../modals/ConversationPickerModal';
import { accents } from '../../theme';
import { useWriteGuard } from '../useWriteGuard';
import { createPendingMessage, useSendMessage } from './useMessages';

/**
 * Returns the entry of an overflow menu that shares a card into a conversation.
 * @param {{ kind: 'listing' | 'event', targetId: string }} card
 */
export function useSendToChatAction(card) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { guardWrite, isOffline } = useWriteGuard();
  const sendMessage = useSendMessage();

  async function sendCard() {
    const conversationId = await pickConversation();
    if (conversationId) {
      sendMessage.mutate(createPendingMessage({ ...card, conversationId }));
      navigation.navigate('Chat', { conversationId });
    }
  }

  return {
    icon: 'paper-plane',
    color: accents.blue,
    label: t('sendToChat'),
    disabled: isOffline,
    onPress: guardWrite(sendCard),
  };
}
