import { fetchPage } from '../utils/paging.js';
import { selectEventSummary } from './eventModel.js';
import { LISTING_SUMMARY_COLUMNS } from './listingModel.js';

const NEWEST_FIRST = [{ column: 'favorites.id', property: 'favoriteId', order: 'desc' }];

/** @typedef {{ userId: string, targetType: 'listing' | 'event', targetId: string }} FavoriteKey */

/** @param {FavoriteKey} key */
export function insertFavorite(connection, key) {
  return connection('favorites')
    .insert({ ...key, lastSeenAt: new Date() })
    .onConflict()
    .ignore();
}

export function deleteFavorite(connection, key) {
  return connection('favorites').where(key).delete();
}

export function markFavoriteSeen(connection, key) {
  return connection('favorites').where(key).update({ lastSeenAt: new Date() });
}

export function deleteTargetFavorites(connection, { targetType, targetId }) {
  return connection('favorites').where({ targetType, targetId }).delete();
}

export function listFavoriteUserIds(connection, { targetType, targetId }) {
  return connection('favorites').where({ targetType, targetId }).pluck('user_id');
}

export function listFavoriteKeys(connection, userId) {
  return connection('favorites').where({ userId }).select('targetType', 'targetId');
}

/** Selects a user's favorites joined to `targetTable`, which has an `updatedAt` column. */
function selectFavorites(connection, { userId, targetType, targetTable }) {
  return connection('favorites')
    .join(targetTable, `${targetTable}.id`, 'favorites.targetId')
    .where({ 'favorites.userId': userId, targetType })
    .select({ favoriteId: 'favorites.id' }, 'lastSeenAt', `${targetTable}.updatedAt`);
}

export function listFavoriteListings(connection, userId, paging) {
  const query = selectFavorites(connection, {
    userId,
    targetType: 'listing',
    targetTable: 'listings',
  })
    .where('listings.status', 'approved')
    .select(LISTING_SUMMARY_COLUMNS);
  return fetchPage(query, paging, NEWEST_FIRST);
}

export function listFavoriteEvents(connection, userId, paging) {
  const query = selectFavorites(connection, { userId, targetType: 'event', targetTable: 'events' });
  return fetchPage(query.modify(selectEventSummary), paging, NEWEST_FIRST);
}
