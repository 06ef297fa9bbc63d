import { convertToKurus } from '../utils/money.js';

/** The query parameters of `GET /listings` that apply to a listing's offers. */
export const OFFER_FILTERS = ['from', 'to', 'guests', 'maxPrice'];

function selectOfferDates(subquery, tableName, { from, to }) {
  return subquery
    .select('date')
    .from(tableName)
    .whereRaw('offer_id = offers.id')
    .where('date', '>=', from)
    .where('date', '<', to);
}

/** Knex modifier that keeps the offers with a free unit on every night of `from` to `to`. */
export function filterAvailableOffers(query, dates) {
  query
    .whereNotExists((subquery) => selectOfferDates(subquery, 'blockedDates', dates))
    .whereNotExists((subquery) =>
      selectOfferDates(subquery, 'bookedDates', dates)
        .groupBy('date')
        .havingRaw('COUNT(*) >= offers.quantity'),
    );
}

export function hasOfferFilters(filters) {
  return OFFER_FILTERS.some((name) => filters[name]);
}

/** Knex modifier that keeps the offers with room for `guests` and a price up to `maxPrice`. */
export function filterOffersByFit(query, { guests, maxPrice }) {
  if (guests) {
    query.where('capacity', '>=', guests);
  }
  if (maxPrice) {
    query.where('priceKurus', '<=', convertToKurus(maxPrice));
  }
}

/** Builds a subquery for a query on `listings`: the listing's offers that match `filters`. */
export function selectMatchingOffers(connection, filters) {
  const query = connection
    .queryBuilder()
    .from('offers')
    .whereRaw('offers.listing_id = listings.id')
    .modify(filterOffersByFit, filters);
  return filters.from ? query.modify(filterAvailableOffers, filters) : query;
}

/** The price of the cheapest of `selectMatchingOffers`, or NULL if there is none. */
export function selectLowestPrice(connection, filters) {
  return selectMatchingOffers(connection, filters).min('offers.priceKurus');
}
