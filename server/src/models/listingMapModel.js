import { listCitiesNear } from '../utils/areas.js';
import { filterByQuadkeys, getCellSize } from '../utils/quadkeys.js';
import { applyListingFilters, selectListings } from './listingFilters.js';
import { LISTING_TERM_INDEX } from './listingIndexModel.js';
import { filterByWords, selectByTerm } from './termIndex.js';

// A viewport with more provinces finds its matches early in the national order.
const MAX_CITY_COUNT = 20;

/** Computes from `listings`, a subquery, the same totals that `listStoredCells` reads. */
function sumByCell(connection, listings, level) {
  return connection
    .from(listings.select('listings.id', 'lat', 'lng', 'category', 'quadkey').as('visible'))
    .count({ listingCount: '*' })
    .sum({ idSum: 'id', latSum: 'lat', lngSum: 'lng' })
    .min({ category: 'category' })
    .groupByRaw('quadkey DIV ?', [getCellSize(level)]);
}

/** Groups every listing in `bounds` that matches `filters`. */
export function listLiveCells(connection, { search, ...filters }, { bounds, level }) {
  const indexName = filters.category ? 'by_category_quadkey' : 'by_quadkey';
  const listings = selectListings(connection, indexName, { ...filters, bounds })
    .modify(filterByQuadkeys, bounds)
    .modify(filterByWords, search?.wordGroups ?? []);
  return sumByCell(connection, listings, level);
}

function selectSearchMatches(connection, { search, ...filters }) {
  const cities = listCitiesNear(filters.bounds);
  return selectByTerm(connection, LISTING_TERM_INDEX, {
    term: search.terms,
    city: cities.length <= MAX_CITY_COUNT ? cities : undefined,
    wordGroups: search.wordGroups,
  }).modify(applyListingFilters, filters);
}

function selectRecommendedMatches(connection, filters) {
  const indexName = filters.category ? 'by_category' : 'by_sort_key';
  return selectListings(connection, indexName, filters).orderBy('sortKey');
}

/** Groups the first `rowCount` matches in `bounds`, for a viewport too large to scan. */
export function listLeadingCells(connection, filters, { bounds, level }, rowCount) {
  const selectMatches = filters.search ? selectSearchMatches : selectRecommendedMatches;
  const matches = selectMatches(connection, { ...filters, bounds });
  return sumByCell(connection, matches.limit(rowCount), level);
}
