export function listActiveShares(connection, conversationId) {
  return connection('locationShares').where({ conversationId }).where('expiresAt', '>', new Date());
}

export function listUserShares(connection, userId) {
  return connection('locationShares')
    .where({ fromId: userId })
    .select('lat', 'lng', 'updatedAt', 'expiresAt');
}

export function lockShares(transaction, condition) {
  return transaction('locationShares').where(condition).forUpdate();
}

export function listExpiredShareIds(connection, limit) {
  return connection('locationShares').where('expiresAt', '<=', new Date()).limit(limit).pluck('id');
}

export function insertShare(connection, share) {
  return connection('locationShares').insert(share);
}

export function updateShare(connection, shareId, changes) {
  return connection('locationShares').where({ id: shareId }).update(changes);
}

export function deleteShare(connection, shareId) {
  return connection('locationShares').where({ id: shareId }).delete();
}
