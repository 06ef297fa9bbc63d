import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../constants/limits';
import { useStartLocationShare } from '../../hooks/chat/useLocationShares';
import { createPendingMessage, useSendMessage } from '../../hooks/chat/useMessages';
import { useIsOffline } from '../../hooks/useIsOffline';
import { pickShareDuration } from '../../modals/ShareDurationModal';
import { createMemberStore } from '../../stores/persistedStore';
import { BottomBar, Column, IconButton, Notice } from '../ui';
import { TextComposer } from './TextComposer';

/** Unsent text by conversation id, which stays when the member leaves the thread. */
const useMessageDraftStore = createMemberStore('messageDrafts', () => ({}));

function ShareLocationButton({ conversation }) {
  const { t } = useTranslation('chat');
  const isOffline = useIsOffline();
  const startShare = useStartLocationShare(conversation);

  async function chooseDuration() {
    const minutes = await pickShareDuration(conversation.peer.displayName);
    if (minutes) {
      startShare.mutate(minutes);
    }
  }

  return (
    <IconButton
      variant="tint"
      icon="location"
      size={20}
      label={t('location.share')}
      disabled={isOffline || startShare.isPending}
      onPress={chooseDuration}
    />
  );
}

export function ChatComposer({ conversation, onSend }) {
  const { t } = useTranslation('chat');
  const text = useMessageDraftStore((drafts) => drafts[conversation.id] ?? '');
  const setText = (nextText) => useMessageDraftStore.setState({ [conversation.id]: nextText });
  const sendMessage = useSendMessage();

  function sendText() {
    sendMessage.mutate(
      createPendingMessage({ conversationId: conversation.id, kind: 'text', text: text.trim() }),
    );
    setText(undefined);
    onSend();
  }

  if (conversation.isClosed) {
    return (
      <BottomBar>
        <Column fill>
          <Notice icon="lock-closed-outline" text={t('closed')} />
        </Column>
      </BottomBar>
    );
  }
  return (
    <TextComposer
      label={t('message')}
      limits={LIMITS.MessageInput.text}
      text={text}
      leading={!conversation.subject && <ShareLocationButton conversation={conversation} />}
      onChangeText={setText}
      onSend={sendText}
    />
  );
}
