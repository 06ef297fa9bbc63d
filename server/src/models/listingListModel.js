import { createPage, decodeNumericCursor, fetchPage, filterAfterCursor } from '../utils/paging.js';
import { selectListings } from './listingFilters.js';
import { LISTING_SUMMARY_COLUMNS } from './listingModel.js';
import { hasOfferFilters, selectLowestPrice } from './offerFilters.js';

const RECOMMENDED_ORDER = [
  { column: 'listings.sortKey', order: 'asc' },
  { column: 'listings.id', order: 'asc' },
];

const PRICE_ORDER = [
  { column: 'priceKey', order: 'asc' },
  { column: 'id', order: 'asc' },
];
// The `priceKey` of a listing without offers, which sorts after every price.
const NO_PRICE_KEY = Number.MAX_SAFE_INTEGER;

function chooseIndex(filters) {
  const { city, category } = filters;
  if (category && hasOfferFilters(filters)) {
    return 'by_price';
  }
  if (city) {
    return category ? 'by_city_category' : 'by_city';
  }
  return category ? 'by_category' : 'by_sort_key';
}

export function listRecommendedListings(connection, filters, paging) {
  const query = selectListings(connection, chooseIndex(filters), filters).select(
    ...LISTING_SUMMARY_COLUMNS,
    'listings.sortKey',
  );
  return fetchPage(query, paging, RECOMMENDED_ORDER);
}

function listPricedListings(connection, filters, { after, rowCount }) {
  const priceKey = hasOfferFilters(filters)
    ? selectLowestPrice(connection, filters)
    : 'minPriceKurus';
  const pricedListings = selectListings(connection, 'by_price', filters)
    .select(...LISTING_SUMMARY_COLUMNS, { priceKey })
    .whereNotNull('minPriceKurus');
  return connection
    .from(pricedListings.as('priced'))
    .modify(filterAfterCursor, PRICE_ORDER, after)
    .orderBy(PRICE_ORDER)
    .limit(rowCount);
}

function listUnpricedListings(connection, filters, { afterId, rowCount }) {
  return selectListings(connection, 'by_price', filters)
    .select(LISTING_SUMMARY_COLUMNS)
    .whereNull('minPriceKurus')
    .where('listings.id', '>', afterId)
    .orderBy('listings.id')
    .limit(rowCount);
}

/** Lists listings by their cheapest matching offer, followed by the listings without offers. */
export async function listCheapestListings(connection, filters, { cursor, limit }) {
  const after = cursor ? decodeNumericCursor(cursor, 2) : [0, 0];
  const rows = await listPricedListings(connection, filters, { after, rowCount: limit + 1 });
  if (rows.length <= limit && !hasOfferFilters(filters)) {
    const afterId = after[0] === NO_PRICE_KEY ? after[1] : 0;
    const rowCount = limit + 1 - rows.length;
    rows.push(...(await listUnpricedListings(connection, filters, { afterId, rowCount })));
  }
  return createPage(rows, limit, (row) => [row.priceKey ?? NO_PRICE_KEY, row.id]);
}
