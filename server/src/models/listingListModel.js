import { omit } from 'lodash-es';
import { createPage, decodeNumericCursor, fetchPage, filterAfterCursor } from '../utils/paging.js';
import { applyListingFilters, selectListings } from './listingFilters.js';
import { LISTING_SUMMARY_COLUMNS } from './listingModel.js';
import {
  filterOffersByFit,
  hasOfferFilters,
  OFFER_FILTERS,
  selectLowestPrice,
  selectMatchingOffers,
} from './offerFilters.js';

const RECOMMENDED_ORDER = [
  { column: 'listings.sortKey', order: 'asc' },
  { column: 'listings.id', order: 'asc' },
];
const PRICE_ORDER = [
  { column: 'cheapest.priceKurus', order: 'asc' },
  { column: 'cheapest.listingId', order: 'asc' },
];

// The first value of a cursor of the price order names the part of the list that it is in.
const PRICED_PART = 0;
const UNPRICED_PART = 1;

function chooseIndex({ city, category }) {
  if (city) {
    return category ? 'by_city_category' : 'by_city';
  }
  return category ? 'by_category' : 'by_sort_key';
}

function selectRecommendedListings(connection, filters) {
  return selectListings(connection, chooseIndex(filters), filters).select(
    ...LISTING_SUMMARY_COLUMNS,
    'listings.sortKey',
  );
}

export function listRecommendedListings(connection, filters, paging) {
  const query = selectRecommendedListings(connection, filters);
  if (hasOfferFilters(filters)) {
    query.select({ matchingPriceKurus: selectLowestPrice(connection, filters) });
  }
  return fetchPage(query, paging, RECOMMENDED_ORDER);
}

/** Reads offers in price order, and keeps each one that is the cheapest match of its listing. */
function selectPricedListings(connection, filters, after) {
  const listingFilters = omit(filters, OFFER_FILTERS);
  const cheapestMatch = selectMatchingOffers(connection, filters)
    .select('offers.id')
    .orderBy(['offers.priceKurus', 'offers.id'])
    .limit(1);
  const query = connection
    .fromRaw(
      'offers AS cheapest FORCE INDEX (by_price) STRAIGHT_JOIN listings ON listings.id = listing_id',
    )
    .select(...LISTING_SUMMARY_COLUMNS, { matchingPriceKurus: 'cheapest.priceKurus' })
    .modify(filterOffersByFit, filters)
    .modify(applyListingFilters, listingFilters)
    .where('cheapest.id', cheapestMatch)
    .modify(filterAfterCursor, PRICE_ORDER, after)
    .orderBy(PRICE_ORDER);
  for (const name of ['category', 'city']) {
    if (filters[name]) {
      query.where(`cheapest.${name}`, filters[name]);
    }
  }
  return query;
}

function selectUnpricedListings(connection, filters, after) {
  const query = selectRecommendedListings(connection, filters)
    .whereNull('minPriceKurus')
    .orderBy(RECOMMENDED_ORDER);
  return after ? query.modify(filterAfterCursor, RECOMMENDED_ORDER, after) : query;
}

/** Lists listings by their cheapest matching offer, followed by the listings without offers. */
export async function listCheapestListings(connection, filters, { cursor, limit }) {
  const [part, ...after] = cursor ? decodeNumericCursor(cursor, 3) : [PRICED_PART, 0, 0];
  const rows =
    part === PRICED_PART
      ? await selectPricedListings(connection, filters, after).limit(limit + 1)
      : [];
  if (rows.length <= limit && !hasOfferFilters(filters)) {
    const query = selectUnpricedListings(
      connection,
      filters,
      part === UNPRICED_PART ? after : null,
    );
    rows.push(...(await query.limit(limit + 1 - rows.length)));
  }
  return createPage(rows, limit, ({ id, matchingPriceKurus, sortKey }) =>
    matchingPriceKurus ? [PRICED_PART, matchingPriceKurus, id] : [UNPRICED_PART, sortKey, id],
  );
}
