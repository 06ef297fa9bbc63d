import { createMemberStore } from './persistedStore';

/** The member's messages that the server has not acknowledged, newest first. */
export const usePendingMessageStore = createMemberStore('pendingMessages', () => ({
  messages: [],
}));

export function removePendingMessage(clientKey) {
  usePendingMessageStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientKey !== clientKey),
  }));
}

export function addPendingMessage(message) {
  removePendingMessage(message.clientKey);
  usePendingMessageStore.setState(({ messages }) => ({ messages: [message, ...messages] }));
}
