import { countRows, insertRow } from '../db.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';
import { filterBySearchWords, joinSearchWords } from './textFilter.js';
import { AUTHOR_COLUMNS } from './userModel.js';
import { filterByLongestWord, replaceItemWords } from './wordIndex.js';

export const AD_WORD_INDEX = { wordTable: 'adWords', itemTable: 'ads' };

// Every column except those that only SQL conditions read.
const AD_COLUMNS = `ads.id, ads.user_id, title, description, category, price_kurus, ads.city,
  photo_ids, contact_method, ads.phone, status, reject_reason, version, submitted_at, published_at,
  expires_at`;

const LATEST_PUBLISHED_FIRST = [
  { column: 'ads.publishedAt', order: 'desc' },
  { column: 'ads.id', order: 'desc' },
];
const EARLIEST_SUBMITTED_FIRST = [
  { column: 'ads.submittedAt', order: 'asc' },
  { column: 'ads.id', order: 'asc' },
];

function selectAds(connection) {
  return connection('ads')
    .joinRaw('STRAIGHT_JOIN users ON users.id = ads.user_id')
    .select(connection.raw(AD_COLUMNS), AUTHOR_COLUMNS);
}

function filterActiveAds(query) {
  query.where('ads.status', 'active').where('ads.expiresAt', '>', new Date());
}

function selectPublicAds(connection, viewerId) {
  return selectAds(connection)
    .modify(filterActiveAds)
    .whereNull('users.suspendedAt')
    .modify(excludeBlockedUsers, viewerId, 'ads.userId');
}

export function listPublicAds(connection, viewerId, { q, city, category, ...paging }) {
  const query = selectPublicAds(connection, viewerId)
    .modify(filterByLongestWord, AD_WORD_INDEX, q)
    .modify(filterBySearchWords, 'ads.searchText', q);
  if (city) {
    query.where('ads.city', city);
  }
  if (category) {
    query.where('ads.category', category);
  }
  return fetchPage(query, paging, LATEST_PUBLISHED_FIRST);
}

export function selectUserAds(connection, userId) {
  return selectAds(connection).where({ userId });
}

export function listUserAds(connection, userId, paging) {
  return fetchPage(selectUserAds(connection, userId), paging, sortNewestFirst('ads'));
}

export function listPendingAds(connection, paging) {
  return fetchPage(
    selectAds(connection).where({ status: 'pending' }),
    paging,
    EARLIEST_SUBMITTED_FIRST,
  );
}

export function findAd(connection, adId) {
  return selectAds(connection).where('ads.id', adId).first();
}

export function findPublicAd(connection, adId, viewerId) {
  return selectPublicAds(connection, viewerId).where('ads.id', adId).first();
}

export function findAdByClientKey(connection, { userId, clientKey }) {
  return selectAds(connection).where({ userId, clientKey }).first();
}

export function lockAd(transaction, adId) {
  return transaction('ads').where({ id: adId }).first().forUpdate();
}

export function listExpiredAdIds(connection) {
  return connection('ads')
    .where({ status: 'active' })
    .where('expiresAt', '<=', new Date())
    .pluck('id');
}

/** Counts a user's pending and active ads, other than `excludedAdId`. */
export function countOpenAds(connection, { userId, excludedAdId = null }) {
  return countRows(
    connection('ads')
      .where({ userId })
      .whereNot({ id: excludedAdId })
      .where((query) => query.where({ status: 'pending' }).orWhere(filterActiveAds)),
  );
}

function convertContentToRow(content) {
  return {
    ...content,
    photoIds: JSON.stringify(content.photoIds),
    searchText: joinSearchWords(content.title, content.description),
  };
}

export async function insertAd(transaction, ad) {
  const row = { status: 'pending', submittedAt: new Date(), ...convertContentToRow(ad) };
  const id = await insertRow(transaction, 'ads', row);
  await replaceItemWords(transaction, AD_WORD_INDEX, { id, text: row.searchText });
  return id;
}

export function updateAd(connection, adId, changes) {
  return connection('ads').where({ id: adId }).update(changes);
}

/** Stores `content` as the next version of `ad`, which then waits for review. */
export async function saveAdVersion(transaction, ad, content) {
  const row = convertContentToRow(content);
  await replaceItemWords(transaction, AD_WORD_INDEX, { id: ad.id, text: row.searchText });
  await updateAd(transaction, ad.id, {
    ...row,
    version: ad.version + 1,
    status: 'pending',
    rejectReason: null,
    submittedAt: new Date(),
    publishedAt: null,
    expiresAt: null,
  });
}

export function deleteAd(connection, adId) {
  return connection('ads').where({ id: adId }).delete();
}
