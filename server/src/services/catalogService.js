import { db } from '../db.js';
import { assertFound, InvalidParameterError, NotFoundError } from '../errors.js';
import { listNearestListings } from '../models/listingGeoModel.js';
import { listCheapestListings, listRecommendedListings } from '../models/listingListModel.js';
import { findListing } from '../models/listingModel.js';
import { searchListings } from '../models/listingSearchModel.js';
import { hasOfferFilters } from '../models/offerFilters.js';
import { listLowestPrices } from '../models/offerModel.js';
import { assertSearchDates } from '../utils/bookingDates.js';
import { mapPage } from '../utils/paging.js';
import { addSpellingCorrections, planSearch } from './searchPlanService.js';

/** Adds `matchingPriceKurus` to a page whose query did not select it. */
async function addMatchingPrices(page, filters) {
  if (!hasOfferFilters(filters)) {
    return page;
  }
  const prices = await listLowestPrices(
    db,
    page.items.map(({ id }) => id),
    filters,
  );
  return mapPage(page, (row) => ({ ...row, ...prices.find(({ id }) => id === row.id) }));
}

async function fetchListings({ sort, ...filters }, paging) {
  if (sort === 'price') {
    return listCheapestListings(db, filters, paging);
  }
  if (sort === 'nearest') {
    return addMatchingPrices(await listNearestListings(db, filters, paging), filters);
  }
  if (filters.search) {
    return addMatchingPrices(await searchListings(db, filters, paging), filters);
  }
  return listRecommendedListings(db, filters, paging);
}

/** If one correction turns several words into a whole name, looser matches are not searched. */
async function fetchCorrectedListings(search, filters, paging) {
  if (search.wordGroups.length > 1) {
    const page = await fetchListings({ ...filters, search: { ...search, terms: [] } }, paging);
    if (page.items.length > 0) {
      return page;
    }
  }
  return fetchListings({ ...filters, search }, paging);
}

function assertOrigin({ sort, lat, lng }) {
  if (sort === 'nearest' && (lat === undefined || lng === undefined)) {
    throw new InvalidParameterError(lat === undefined ? 'lat' : 'lng');
  }
}

/** Lists approved listings. A query that matches nothing is retried with one typo allowed per word. */
export async function listListings({ q, cursor, limit, ...filters }) {
  assertOrigin(filters);
  assertSearchDates(filters);
  const paging = { cursor, limit };
  if (!q?.trim()) {
    return fetchListings(filters, paging);
  }
  const search = planSearch(q);
  const page = await fetchListings({ ...filters, search }, paging);
  if (page.items.length > 0) {
    return page;
  }
  const correctedSearch = await addSpellingCorrections(search);
  return correctedSearch ? fetchCorrectedListings(correctedSearch, filters, paging) : page;
}

/** Returns a listing if it is approved, or if `viewer` is its owner or a moderator. */
export async function getVisibleListing(listingId, viewer) {
  const listing = assertFound(await findListing(db, listingId));
  const canManage = viewer && (viewer.id === listing.ownerId || viewer.role === 'moderator');
  if (listing.status !== 'approved' && !canManage) {
    throw new NotFoundError();
  }
  return listing;
}
