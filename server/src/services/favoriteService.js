import { db } from '../db.js';
import { assertFound, ConflictError } from '../errors.js';
import { findEvent } from '../models/eventModel.js';
import * as favoriteModel from '../models/favoriteModel.js';
import { findApprovedListing } from '../models/listingModel.js';
import { emitResourceChange } from '../realtime/emitter.js';
import { enqueueNotification } from './notificationService.js';

const MAX_FAVORITE_COUNT = 2000;

const TARGET_FINDERS = { listing: findApprovedListing, event: findEvent };

/** @param {import('../models/favoriteModel.js').FavoriteKey} key */
export async function addFavorite(key) {
  assertFound(await TARGET_FINDERS[key.targetType](db, key.targetId));
  const favorites = await favoriteModel.listFavoriteKeys(db, key.userId);
  if (favorites.length >= MAX_FAVORITE_COUNT) {
    throw new ConflictError('tooManyFavorites', { params: { limit: MAX_FAVORITE_COUNT } });
  }
  await favoriteModel.insertFavorite(db, key);
}

/** Notifies every member who saved the target. Call it where the target's `updatedAt` changes. */
export async function notifyFavoriteChange(
  transaction,
  { targetType, targetId, type = 'favoriteUpdated', name, link },
) {
  const userIds = await favoriteModel.listFavoriteUserIds(transaction, { targetType, targetId });
  for (const userId of userIds) {
    await enqueueNotification(transaction, {
      userId,
      topic: 'favorites',
      type,
      params: { name },
      link,
    });
  }
  emitResourceChange(transaction, userIds, 'favorites');
}
