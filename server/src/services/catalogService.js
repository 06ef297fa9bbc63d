import { db } from '../db.js';
import { assertFound, InvalidParameterError, NotFoundError } from '../errors.js';
import {
  listLeadingMatchCells,
  listLiveCells,
  listNearestListings,
} from '../models/listingGeoModel.js';
import { listCheapestListings, listRecommendedListings } from '../models/listingListModel.js';
import { findListing } from '../models/listingModel.js';
import { searchListings } from '../models/listingSearchModel.js';
import { listStoredCells, MAX_STORED_LEVEL } from '../models/mapCellModel.js';
import { hasOfferFilters } from '../models/offerFilters.js';
import { listLowestPrices } from '../models/offerModel.js';
import { assertSearchDates } from '../utils/bookingDates.js';
import { mapPage } from '../utils/paging.js';
import { coverBounds } from '../utils/quadkeys.js';
import { addSpellingCorrections, planSearch } from './searchPlanService.js';

const MAX_MARKER_COUNT = 100;
// From this level on, a viewport is at most about 3 km wide, and a search scans its listings.
const MIN_SCANNED_LEVEL = 16;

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

/** Groups the listings of a viewport into at most MAX_MARKER_COUNT grid cells. */
export function listMapCells({ south, west, north, east, q, category }) {
  if (south > north || west > east) {
    throw new InvalidParameterError(south > north ? 'south' : 'west');
  }
  const bounds = { south, west, north, east };
  const { level, cells } = coverBounds(bounds, MAX_MARKER_COUNT);
  const search = q?.trim() ? planSearch(q) : undefined;
  if (search && level < MIN_SCANNED_LEVEL) {
    return listLeadingMatchCells(db, { category, search }, { bounds, level });
  }
  if (search || level > MAX_STORED_LEVEL) {
    return listLiveCells(db, { category, search }, { bounds, level });
  }
  return listStoredCells(db, { level, cells, category });
}
