export async function insertDeliveries(transaction, notificationId, channels) {
  if (channels.length > 0) {
    const nextAttemptAt = new Date();
    await transaction('outbox').insert(
      channels.map((channel) => ({ notificationId, channel, nextAttemptAt })),
    );
  }
}

export function lockDueDeliveries(transaction, limit) {
  return transaction('outbox')
    .where('nextAttemptAt', '<=', new Date())
    .orderBy('nextAttemptAt')
    .limit(limit)
    .forUpdate()
    .skipLocked();
}

export function updateDelivery(connection, deliveryId, changes) {
  return connection('outbox').where({ id: deliveryId }).update(changes);
}

export function deleteDelivery(connection, deliveryId) {
  return connection('outbox').where({ id: deliveryId }).delete();
}

export function findNotificationWithRecipient(connection, notificationId) {
  return connection('notifications')
    .join('users', 'users.id', 'notifications.userId')
    .where('notifications.id', notificationId)
    .first('notifications.*', 'users.email', 'users.phone', 'users.language');
}
