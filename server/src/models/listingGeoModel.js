import { buildDistanceSql, filterByBounds, getBoundsAround } from '../utils/geo.js';
import { createPage, decodeNumericCursor } from '../utils/paging.js';
import { filterByQuadkeys, getCellSize } from '../utils/quadkeys.js';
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

/** Returns up to `rowCount` summary rows within `radiusMeters`, nearest first. */
export function listListingsWithin(
  connection,
  filters,
  { origin, radiusMeters, after = [0, 0], rowCount },
) {
  const distance = buildDistanceSql(connection, origin);
  const nearestIds = selectListings(connection, chooseIndex(filters).name, filters)
    .select('listings.id', { distanceMeters: distance })
    // Distances are rounded, so the bounds include one more metre.
    .modify(filterByQuadkeys, getBoundsAround(origin, radiusMeters + 1))
    .whereRaw('? <= ? AND (?, listings.id) > (?, ?)', [distance, radiusMeters, distance, ...after])
    .orderBy(['distanceMeters', 'listings.id'])
    .limit(rowCount);
  return connection
    .select(...LISTING_SUMMARY_COLUMNS, 'distanceMeters')
    .from(nearestIds.as('nearest'))
    .join('listings', 'listings.id', 'nearest.id')
    .orderBy(['distanceMeters', 'nearest.id']);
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

/** Computes from the listings the same totals that `listStoredCells` reads. */
export function listLiveCells(connection, filters, { bounds, level }) {
  return selectListings(connection, NATIONAL_INDEX.name, filters)
    .count({ listingCount: '*' })
    .sum({ idSum: 'listings.id', latSum: 'lat', lngSum: 'lng' })
    .min({ category: 'category' })
    .modify(filterByQuadkeys, bounds)
    .modify(filterByBounds, bounds)
    .groupByRaw('quadkey DIV ?', [getCellSize(level)]);
}
