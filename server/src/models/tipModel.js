import { insertRow } from '../db.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';
import { AUTHOR_COLUMNS } from './userModel.js';

function selectVisibleTips(connection, viewerId) {
  return connection('tips')
    .joinRaw('STRAIGHT_JOIN users ON users.id = tips.user_id')
    .leftJoin('listings', 'listings.id', 'tips.listingId')
    .select('tips.*', AUTHOR_COLUMNS, 'listings.name', 'listings.nameEn', 'listings.nameRu')
    .where((query) => query.whereNull('tips.listingId').orWhere('listings.status', 'approved'))
    .whereNull('users.suspendedAt')
    .modify(excludeBlockedUsers, viewerId, 'tips.userId');
}

export function listTips(connection, viewerId, { cursor, limit, ...filters }) {
  const query = selectVisibleTips(connection, viewerId);
  for (const name of ['listingId', 'userId', 'city']) {
    if (filters[name]) {
      query.where(`tips.${name}`, filters[name]);
    }
  }
  return fetchPage(query, { cursor, limit }, sortNewestFirst('tips'));
}

export function findVisibleTip(connection, tipId, viewerId) {
  return selectVisibleTips(connection, viewerId).where('tips.id', tipId).first();
}

export function findTip(connection, tipId) {
  return connection('tips').where({ id: tipId }).first();
}

export function insertTip(connection, tip) {
  return insertRow(connection, 'tips', { createdAt: new Date(), ...tip });
}

export function deleteTip(connection, tipId) {
  return connection('tips').where({ id: tipId }).delete();
}

/** Totals the latest rating of each member other than the listing's owner. */
export async function sumLatestRatings(connection, { id: listingId, ownerId }) {
  const latestRatings = connection('tips')
    .max({ id: 'id' })
    .where({ listingId })
    .whereNot({ userId: ownerId })
    .whereNotNull('rating')
    .groupBy('userId');
  const { ratingSum, ratingCount } = await connection('tips')
    .join(latestRatings.as('latest'), 'latest.id', 'tips.id')
    .sum({ ratingSum: 'rating' })
    .count({ ratingCount: '*' })
    .first();
  return { ratingSum: Number(ratingSum), ratingCount: Number(ratingCount) };
}

export function listUserTips(connection, userId) {
  return connection('tips')
    .where({ userId })
    .select('text', 'rating', 'listingId', 'city', 'createdAt');
}

export function deleteUserTips(connection, userId) {
  return connection('tips').where({ userId }).delete();
}
