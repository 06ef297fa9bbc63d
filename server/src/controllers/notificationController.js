import { db } from '../db.js';
import * as notificationModel from '../models/notificationModel.js';
import { findUser } from '../models/userModel.js';
import { serializeNotification } from '../serializers/notificationSerializer.js';
import {
  getNotificationSettings,
  listAvailableChannels,
  setNotificationChannel,
} from '../services/notificationSettingsService.js';
import { mapPage } from '../utils/paging.js';

function serializeSettings(user) {
  return { availableChannels: listAvailableChannels(user), topics: getNotificationSettings(user) };
}

export async function listNotifications(request, response) {
  const page = await notificationModel.listNotifications(db, request.user.id, request.query);
  response.json(mapPage(page, (row) => serializeNotification(row, request.language)));
}

export async function markAllRead(request, response) {
  await notificationModel.markNotificationsRead(db, { userId: request.user.id });
  response.status(204).end();
}

export async function markRead(request, response) {
  await notificationModel.markNotificationsRead(db, {
    userId: request.user.id,
    id: request.params.id,
  });
  response.status(204).end();
}

export async function deleteNotification(request, response) {
  await notificationModel.deleteNotifications(db, { id: request.params.id });
  response.status(204).end();
}

export async function getSettings(request, response) {
  response.json(serializeSettings(await findUser(db, request.user.id)));
}

export async function updateSettings(request, response) {
  const user = await setNotificationChannel({ ...request.body, userId: request.user.id });
  response.json(serializeSettings(user));
}
