import { NotFoundError } from '../errors.js';
import { isBlockedBetween } from '../models/blockFilter.js';
import { deleteNotifications, hasNotification } from '../models/notificationModel.js';
import { lockUserPair } from '../models/memberModel.js';
import { emitResourceChange } from '../realtime/emitter.js';
import { enqueueNotification } from './notificationService.js';

/**
 * Serializes the writes between two members, so that none of them can overlap with a block.
 * @throws {NotFoundError} If a member is missing or suspended, or a block exists between them.
 */
export async function lockInteraction(transaction, { userId, otherId }) {
  const users = await lockUserPair(transaction, userId, otherId);
  const isActive = (id) => users.some((user) => user.id === id && !user.suspendedAt);
  if (
    ![userId, otherId].every(isActive) ||
    (await isBlockedBetween(transaction, userId, otherId))
  ) {
    throw new NotFoundError();
  }
}

/** Tells `userId` what `actor` did, unless they are the same member. */
export async function notifyOfAction(transaction, { actor, params, ...notification }) {
  if (notification.userId !== actor.id) {
    await enqueueNotification(transaction, {
      ...notification,
      topic: 'community',
      actorId: actor.id,
      params: { name: actor.displayName, ...params },
    });
  }
}

/** `notifyOfAction` for an action that can be undone and repeated, such as a like. */
export async function notifyOfFirstAction(transaction, { actor, userId, type, link }) {
  if (!(await hasNotification(transaction, { userId, actorId: actor.id, type, link }))) {
    await notifyOfAction(transaction, { actor, userId, type, link });
  }
}

/** Deletes the notifications of `userIds` that open `link`. */
export async function deleteLinkedNotifications(transaction, userIds, link) {
  for (const userId of userIds) {
    await deleteNotifications(transaction, { userId, link });
  }
  emitResourceChange(transaction, userIds, 'notifications');
}

export function emitResourceChanges(transaction, userIds, resources) {
  resources.forEach((resource) => emitResourceChange(transaction, userIds, resource));
}
