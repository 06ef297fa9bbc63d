import { db } from '../db.js';
import { logger } from '../logger.js';
import * as outboxModel from '../models/outboxModel.js';
import { listPushTokens } from '../models/sessionModel.js';
import { getSender } from '../senders/registry.js';
import { serializeNotification } from '../serializers/notificationSerializer.js';
import { addToNow } from '../utils/turkeyTime.js';

const BATCH_SIZE = 20;
const FIRST_RETRY_SECONDS = 30;
const MAX_RETRY_SECONDS = 15 * 60;
// About three days at MAX_RETRY_SECONDS.
const MAX_ATTEMPT_COUNT = 300;

/**
 * Claims due deliveries by scheduling their next attempt, so that another process skips them now
 * and retries them if this process fails or dies before deleting them.
 */
async function claimDeliveries(transaction) {
  const deliveries = await outboxModel.lockDueDeliveries(transaction, BATCH_SIZE);
  for (const { id, attemptCount } of deliveries) {
    const delaySeconds = Math.min(FIRST_RETRY_SECONDS * 2 ** attemptCount, MAX_RETRY_SECONDS);
    await outboxModel.updateDelivery(transaction, id, {
      attemptCount: attemptCount + 1,
      nextAttemptAt: addToNow(delaySeconds, 'second'),
    });
  }
  return deliveries;
}

async function listAddresses(channel, { userId, email, phone }) {
  if (channel === 'push') {
    return listPushTokens(db, userId);
  }
  return [channel === 'email' ? email : phone];
}

async function sendNotification({ notificationId, channel }) {
  // A delivery is dropped if the server has no sender for it, or its notification was deleted.
  const sender = getSender(channel);
  const notification =
    sender && (await outboxModel.findNotificationWithRecipient(db, notificationId));
  if (!notification) {
    return;
  }
  const { title, body, link } = serializeNotification(notification, notification.language);
  const addresses = await listAddresses(channel, notification);
  const results = await Promise.allSettled(
    addresses.map((to) => sender.send({ to, title, body, link })),
  );
  // A retry goes to every address, so it would repeat a push that one device has received.
  if (results.length > 0 && results.every(({ status }) => status === 'rejected')) {
    throw results[0].reason;
  }
}

async function attemptDelivery(delivery) {
  try {
    await sendNotification(delivery);
  } catch (error) {
    const attemptCount = delivery.attemptCount + 1;
    logger.warn({ error, deliveryId: delivery.id, attemptCount }, 'Notification delivery failed');
    if (attemptCount < MAX_ATTEMPT_COUNT) {
      return;
    }
  }
  await outboxModel.deleteDelivery(db, delivery.id);
}

/** Sends every due outbox row. Failed rows are retried with exponential backoff. */
export async function deliverOutbox() {
  let deliveries;
  do {
    deliveries = await db.transaction(claimDeliveries);
    await Promise.all(deliveries.map(attemptDelivery));
  } while (deliveries.length === BATCH_SIZE);
}
