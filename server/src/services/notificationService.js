import { isBlockedBetween } from '../models/blockFilter.js';
import { insertNotification } from '../models/notificationModel.js';
import { insertDeliveries } from '../models/outboxModel.js';
import { findUser } from '../models/userModel.js';
import { emitResourceChange } from '../realtime/emitter.js';
import { listDeliveryChannels } from './notificationSettingsService.js';

/**
 * Writes the inbox row and one outbox row per enabled channel, in the transaction that changed
 * the data. Does nothing if the user is deleted, or a block exists between user and actor.
 * @param {object} notification
 * @param {string | null} notification.userId
 * @param {'bookings' | 'favorites' | 'messages' | 'community' | 'account'} notification.topic
 * @param {string} notification.type A key under `notifications` in the locale files.
 * @param {object} [notification.params] Fills the placeholders of the title and the body.
 * @param {string} notification.link The app path that the notification opens.
 * @param {string} [notification.actorId] The member whose personal action it reports. The
 *   notification is hidden by a block, and deleted with the actor's account.
 */
export async function enqueueNotification(
  transaction,
  { userId, topic, type, params = {}, link, actorId },
) {
  const user = await findUser(transaction, userId);
  if (!user || (actorId && (await isBlockedBetween(transaction, userId, actorId)))) {
    return;
  }
  const notificationId = await insertNotification(transaction, {
    userId,
    actorId,
    topic,
    type,
    params,
    link,
  });
  await insertDeliveries(transaction, notificationId, listDeliveryChannels(user, topic));
  emitResourceChange(transaction, [userId], 'notifications');
}
