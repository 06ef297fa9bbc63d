import { insertRow } from '../db.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { getTurkeyDate } from '../utils/turkeyTime.js';
import { filterBySearchWords, joinSearchWords } from './textFilter.js';

const MAX_SERVED_COUNT = 10;

function selectRunningBanners(connection) {
  const today = getTurkeyDate();
  return connection('banners').where('startDate', '<=', today).where('endDate', '>=', today);
}

/** Returns the banners to show today, in a random order so that each gets a share of the views. */
export function listActiveBanners(connection, city = null) {
  return selectRunningBanners(connection)
    .leftJoin('listings', 'listings.id', 'banners.listingId')
    .where((condition) => condition.whereNull('banners.city').orWhere('banners.city', city))
    .where((condition) => condition.whereNotNull('url').orWhere('listings.status', 'approved'))
    .select('banners.*')
    .orderByRaw('RAND()')
    .limit(MAX_SERVED_COUNT);
}

export function listAllBanners(connection, { q, ...paging }) {
  const query = connection('banners').modify(filterBySearchWords, 'searchText', q);
  return fetchPage(query, paging, sortNewestFirst('banners'));
}

export function findBanner(connection, bannerId) {
  return connection('banners').where({ id: bannerId }).first();
}

export function lockBanner(transaction, bannerId) {
  return findBanner(transaction, bannerId).forUpdate();
}

/** @param {'viewCount' | 'tapCount'} column */
export function incrementBannerCount(connection, bannerId, column) {
  return selectRunningBanners(connection).where({ id: bannerId }).increment(column);
}

function convertToRow(banner) {
  return { ...banner, searchText: joinSearchWords(banner.title, banner.city) };
}

export function insertBanner(connection, banner) {
  return insertRow(connection, 'banners', convertToRow(banner));
}

export function updateBanner(connection, bannerId, banner) {
  return connection('banners').where({ id: bannerId }).update(convertToRow(banner));
}

export function deleteBanner(connection, bannerId) {
  return connection('banners').where({ id: bannerId }).delete();
}
