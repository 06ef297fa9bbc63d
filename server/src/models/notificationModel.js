import { countRows, insertRow } from '../db.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';

export function selectVisibleNotifications(connection, userId) {
  return connection('notifications')
    .where({ userId })
    .modify(excludeBlockedUsers, userId, 'notifications.actorId');
}

export function insertNotification(connection, { params, ...notification }) {
  return insertRow(connection, 'notifications', {
    ...notification,
    params: JSON.stringify(params),
    createdAt: new Date(),
  });
}

export function listNotifications(connection, userId, paging) {
  return fetchPage(
    selectVisibleNotifications(connection, userId),
    paging,
    sortNewestFirst('notifications'),
  );
}

export function countUnreadNotifications(connection, userId) {
  return countRows(selectVisibleNotifications(connection, userId).where({ isRead: false }));
}

/** @param {{ userId: string, id?: string, link?: string }} condition */
export function markNotificationsRead(connection, condition) {
  return connection('notifications')
    .where({ ...condition, isRead: false })
    .update({ isRead: true });
}

export async function hasNotification(connection, condition) {
  return Boolean(await connection('notifications').where(condition).first('id'));
}

export function deleteNotifications(connection, condition) {
  return connection('notifications').where(condition).delete();
}
