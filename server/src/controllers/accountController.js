import { db } from '../db.js';
import { countUnreadMessages } from '../models/conversationModel.js';
import { countUnreadNotifications } from '../models/notificationModel.js';
import { findUser } from '../models/userModel.js';
import { serializeAccount } from '../serializers/userSerializer.js';
import * as accountDataService from '../services/accountDataService.js';
import * as accountService from '../services/accountService.js';
import { registerPushToken } from '../services/sessionService.js';
import { normalizeContact } from '../utils/contacts.js';

export async function getAccount(request, response) {
  response.json(serializeAccount(await findUser(db, request.user.id)));
}

export async function updateAccount(request, response) {
  const user = await accountService.updateProfile({
    userId: request.user.id,
    changes: request.body,
  });
  response.json(serializeAccount(user));
}

export async function addContact(request, response) {
  const user = await accountService.addContact({
    userId: request.user.id,
    contact: normalizeContact(request.body),
    code: request.body.code,
  });
  response.json(serializeAccount(user));
}

export async function setPushToken(request, response) {
  await registerPushToken({ sessionId: request.user.sessionId, pushToken: request.body.pushToken });
  response.status(204).end();
}

export async function getBadges(request, response) {
  response.json({
    notificationCount: await countUnreadNotifications(db, request.user.id),
    messageCount: await countUnreadMessages(db, request.user.id),
  });
}

export async function exportAccount(request, response) {
  response.json(await accountDataService.exportAccount(request.user.id));
}

export async function deleteAccount(request, response) {
  await accountDataService.deleteAccount(request.user.id);
  response.status(204).end();
}
