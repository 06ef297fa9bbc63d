import { filterByBounds } from '../utils/geo.js';
import { convertToKurus } from '../utils/money.js';
import { getHourBit, getMinuteOfWeek } from '../utils/openingHours.js';
import { hasOfferFilters, selectLowestPrice } from './offerFilters.js';
import { filterByWords } from './termIndex.js';

const EQUALITY_FILTERS = ['city', 'district', 'category', 'subcategory', 'priceLevel'];

function filterOpenNow(query) {
  const minute = getMinuteOfWeek();
  query.whereRaw('open_hour_mask & ?', [getHourBit(minute)]);
  // A scalar subquery, unlike EXISTS, cannot become a join that discards the index order.
  query.whereRaw(
    `(SELECT 1 FROM opening_intervals
      WHERE listing_id = listings.id AND start_minute <= ? AND end_minute > ? LIMIT 1)`,
    [minute, minute],
  );
}

function filterBySearch(query, { terms, wordGroups }) {
  query
    .whereIn('listings.id', (subquery) =>
      subquery.select('itemId').from('listingTerms').whereIn('term', terms),
    )
    .modify(filterByWords, wordGroups);
}

/**
 * Knex modifier that keeps the approved listings that match `filters`.
 * @param {object} filters The query parameters of `GET /listings`, with `search` (a SearchPlan)
 *   in place of `q`, and the `bounds` of a map.
 */
export function applyListingFilters(query, filters) {
  query.where('listings.status', 'approved');
  for (const name of EQUALITY_FILTERS) {
    if (filters[name]) {
      query.where(`listings.${name}`, filters[name]);
    }
  }
  // MySQL checks conditions in order, so this cheap one precedes those with a subquery.
  if (filters.bounds) {
    filterByBounds(query, filters.bounds);
  }
  if (filters.openNow) {
    filterOpenNow(query);
  }
  if (filters.isOwnerless) {
    query.whereNull('listings.ownerId');
  }
  if (filters.maxPrice) {
    // Implied by the offer filter, but checked in the index.
    query.where('listings.minPriceKurus', '<=', convertToKurus(filters.maxPrice));
  }
  if (hasOfferFilters(filters)) {
    query
      .whereNotNull('listings.minPriceKurus')
      .whereRaw('? IS NOT NULL', [selectLowestPrice(query.client, filters)]);
  }
  if (filters.search) {
    filterBySearch(query, filters.search);
  }
}

/**
 * Selects the listings that match `filters` through `indexName`. Without the hint, MySQL sorts
 * all rows of a large city. A text search is left to start from its terms.
 */
export function selectListings(connection, indexName, filters) {
  const source = filters.search
    ? 'listings'
    : connection.raw('listings FORCE INDEX (??)', [indexName]);
  return connection.from(source).modify(applyListingFilters, filters);
}
