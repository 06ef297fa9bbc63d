import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export function listNotifications(params) {
  return client.get('/notifications', { params });
}

/** @returns {Promise<Schemas['Count']>} */
export function countUnreadNotifications() {
  return client.get('/notifications/unread-count');
}

export function markNotificationRead(notificationId) {
  return client.post(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead() {
  return client.post('/notifications/read');
}

export function deleteNotification(notificationId) {
  return client.delete(`/notifications/${notificationId}`);
}

/** @returns {Promise<Schemas['NotificationSettings']>} */
export function getNotificationSettings() {
  return client.get('/notifications/settings');
}

/** @param {Schemas['NotificationToggle']} toggle */
export function updateNotificationSettings(toggle) {
  return client.patch('/notifications/settings', toggle);
}
