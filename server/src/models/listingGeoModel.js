import { buildDistanceSql, getBoundsAround } from '../utils/geo.js';
import { createPage, decodeNumericCursor } from '../utils/paging.js';
import { filterByQuadkeys } from '../utils/quadkeys.js';
import { selectListings } from './listingFilters.js';
import { LISTING_SUMMARY_COLUMNS } from './listingModel.js';

// The last radius covers Turkey from any point on Earth.
const NATIONAL_INDEX = {
  name: 'by_quadkey',
  radiiMeters: [1200, 6000, 40_000, 300_000, 50_000_000],
};
// One category of one city has few rows, so fewer and wider steps cost less than more queries.
const CITY_INDEX = { name: 'by_city_quadkey', radiiMeters: [2000, 15_000, 50_000_000] };

function chooseIndex({ city, category }) {
  return city && category ? CITY_INDEX : NATIONAL_INDEX;
}

/** Selects the summaries of the first `rowCount` of `listings`, a query, by distance from `origin`. */
export function selectNearestSummaries(
  connection,
  listings,
  { origin, radiusMeters, after = [0, 0], rowCount },
) {
  const distance = buildDistanceSql(connection, origin);
  const nearestIds = listings
    .select('listings.id', { distanceMeters: distance })
    .whereRaw('? <= ? AND (?, listings.id) > (?, ?)', [distance, radiusMeters, distance, ...after])
    .orderBy(['distanceMeters', 'listings.id'])
    .limit(rowCount);
  return connection
    .select(...LISTING_SUMMARY_COLUMNS, 'distanceMeters')
    .from(nearestIds.as('nearest'))
    .join('listings', 'listings.id', 'nearest.id')
    .orderBy(['distanceMeters', 'nearest.id']);
}

export function listListingsWithin(connection, filters, area) {
  // Distances are rounded, so the bounds include one more metre.
  const bounds = getBoundsAround(area.origin, area.radiusMeters + 1);
  const listings = selectListings(connection, chooseIndex(filters).name, filters).modify(
    filterByQuadkeys,
    bounds,
  );
  return selectNearestSummaries(connection, listings, area);
}

/** Lists listings by distance from `filters.lat` and `filters.lng`, widening until a page is full. */
export async function listNearestListings(connection, filters, { cursor, limit }) {
  const after = cursor ? decodeNumericCursor(cursor, 2) : [0, 0];
  const startMeters = Math.max(after[0], 0);
  const origin = { lat: filters.lat, lng: filters.lng };
  let rows;
  for (const radiusMeters of chooseIndex(filters).radiiMeters) {
    rows = await listListingsWithin(connection, filters, {
      origin,
      radiusMeters: startMeters + radiusMeters,
      after,
      rowCount: limit + 1,
    });
    if (rows.length > limit) {
      break;
    }
  }
  return createPage(rows, limit, (row) => [row.distanceMeters, row.id]);
}
