import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export function listNotifications(params) {
  return client.get('/notifications', { params });
}

/** @returns {Promise<Schemas['Badges']>} */
export function getBadges() {
  return client.get('/me/badges');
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
