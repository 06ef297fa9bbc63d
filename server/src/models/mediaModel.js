export function insertMedia(connection, media) {
  return connection('media').insert({ ...media, createdAt: new Date() });
}

export function lockMedia(transaction, mediaIds) {
  return transaction('media').whereIn('id', mediaIds).forUpdate();
}

export function changeReferenceCount(transaction, mediaIds, delta) {
  return transaction('media').whereIn('id', mediaIds).increment('referenceCount', delta);
}

export function lockUnattachedMediaIds(transaction, { createdBefore, limit }) {
  return transaction('media')
    .where({ referenceCount: 0 })
    .where('createdAt', '<', createdBefore)
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .pluck('id');
}

export function deleteMedia(transaction, mediaIds) {
  return transaction('media').whereIn('id', mediaIds).delete();
}

export function listUnattachedUserMediaIds(connection, userId) {
  return connection('media').where({ userId, referenceCount: 0 }).pluck('id');
}
