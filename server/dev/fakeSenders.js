import { Router } from 'express';
import { CHANNELS } from '../src/constants/notifications.js';

/** Creates e-mail, SMS and push senders that append to `sentMessages` instead of sending. */
export function createFakeSenders({ onSend } = {}) {
  const sentMessages = [];
  const createSender = (channel) => ({
    async send(message) {
      sentMessages.push({ channel, ...message });
      onSend?.(sentMessages.at(-1));
    },
  });
  const senders = Object.fromEntries(CHANNELS.map((channel) => [channel, createSender(channel)]));
  return { senders, sentMessages };
}

/** Serves the messages from index `offset` on, to the app's dev entry and the end-to-end tests. */
export function createMessageRouter(sentMessages) {
  return Router().get('/dev/messages', (request, response) => {
    const items = sentMessages.slice(Number(request.query.offset ?? 0));
    response.json({ items, nextOffset: sentMessages.length });
  });
}
