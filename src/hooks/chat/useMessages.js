import { useIsFocused } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import * as chatApi from '../../api/chat';
import { cacheMessage } from '../../services/chatCache';
import {
  addPendingMessage,
  removePendingMessage,
  usePendingMessageStore,
} from '../../stores/pendingMessageStore';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOffline } from '../useIsOffline';
import { usePagedQuery } from '../usePagedQuery';

const SEND_MUTATION_KEY = ['sendMessage'];

/** `messages` are newest first. Those that the server has not acknowledged have no `id`. */
export function useMessages(conversationId) {
  const query = usePagedQuery({
    queryKey: ['messages'],
    fetchPage: chatApi.listMessages,
    params: { conversationId },
  });
  const sentMessages = query.data ?? [];
  const pendingMessages = usePendingMessageStore((state) => state.messages).filter(
    (message) => message.conversationId === conversationId,
  );
  const isSent = (message) => sentMessages.some(({ clientKey }) => clientKey === message.clientKey);

  // A message whose acknowledgement was lost turns up in the history.
  const acknowledgedKey = pendingMessages.find(isSent)?.clientKey;
  useEffect(() => {
    if (acknowledgedKey) {
      removePendingMessage(acknowledgedKey);
    }
  }, [acknowledgedKey]);

  return {
    query,
    messages: [...pendingMessages.filter((message) => !isSent(message)), ...sentMessages],
  };
}

/** @param {{ conversationId: string, kind: string, text?: string, targetId?: string }} content */
export function createPendingMessage(content) {
  return { ...content, clientKey: randomUUID(), isOwn: true, createdAt: new Date().toISOString() };
}

/** A mutation that sends, or sends again, a result of `createPendingMessage`. Sends run in order. */
export function useSendMessage() {
  return useMutation({
    mutationKey: SEND_MUTATION_KEY,
    scope: { id: 'messages' },
    mutationFn: chatApi.sendMessage,
    onMutate: addPendingMessage,
    onSuccess: cacheMessage,
  });
}

/** @returns {'sending' | 'failed' | 'sent' | 'read'} */
export function useMessageStatus(message, peerReadMessageId) {
  const sendCount = useIsMutating({
    mutationKey: SEND_MUTATION_KEY,
    predicate: ({ state }) => state.variables.clientKey === message.clientKey,
  });
  if (message.id) {
    return Number(message.id) <= Number(peerReadMessageId) ? 'read' : 'sent';
  }
  return sendCount > 0 ? 'sending' : 'failed';
}

/** Marks the received `messages` as read while their screen is in the foreground. */
export function useMarkRead(conversationId, messages) {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const canMarkRead = isScreenFocused && isAppActive && !isOffline;
  const messageId = messages.find((message) => !message.isOwn)?.id;
  const { mutate } = useMutation({
    mutationFn: chatApi.markConversationRead,
    meta: { isSilent: true, invalidates: ['conversations', 'notifications'] },
  });

  useEffect(() => {
    if (messageId && canMarkRead) {
      mutate({ conversationId, messageId });
    }
  }, [canMarkRead, conversationId, messageId, mutate]);
}
