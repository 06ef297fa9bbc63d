import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ConversationPage']>} */
export function listConversations(params) {
  return client.get('/conversations', { params });
}

/** @returns {Promise<Schemas['Conversation']>} */
export function getConversation(conversationId) {
  return client.get(`/conversations/${conversationId}`);
}

/** @param {Schemas['ConversationInput']} subject */
export function openConversation(subject) {
  return client.post('/conversations', subject);
}

export function markConversationRead({ conversationId, messageId }) {
  return client.post(`/conversations/${conversationId}/read`, { messageId });
}

/** @returns {Promise<Schemas['MessagePage']>} */
export function listMessages({ conversationId, ...params }) {
  return client.get(`/conversations/${conversationId}/messages`, { params });
}

/** @returns {Promise<Schemas['Message']>} */
export function sendMessage({ conversationId, clientKey, kind, text, targetId }) {
  return client.post(`/conversations/${conversationId}/messages`, {
    clientKey,
    kind,
    text,
    targetId,
  });
}

/** @returns {Promise<Schemas['LocationShareList']>} */
export function listLocationShares(conversationId) {
  return client.get(`/conversations/${conversationId}/location-shares`);
}

/** @returns {Promise<Schemas['LocationShare']>} */
export function startLocationShare({ conversationId, ...share }) {
  return client.post(`/conversations/${conversationId}/location-shares`, share);
}

export function updateSharedPosition(shareId, position) {
  return client.put(`/location-shares/${shareId}/position`, position);
}

export function stopLocationShare(shareId) {
  return client.delete(`/location-shares/${shareId}`);
}
