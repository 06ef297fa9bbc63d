import { convertToKurus } from '../utils/money.js';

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

export function hasOfferFilters({ from, guests, maxPrice }) {
  return Boolean(from || guests || maxPrice);
}

/**
 * Builds a subquery for a query on `listings`: the price of the listing's cheapest offer that
 * matches the filters, or NULL if none does.
 */
export function selectLowestPrice(connection, { from, to, guests, maxPrice }) {
  const query = connection
    .queryBuilder()
    .from('offers')
    .min('priceKurus')
    .whereRaw('offers.listing_id = listings.id');
  if (guests) {
    query.where('capacity', '>=', guests);
  }
  if (maxPrice) {
    query.where('priceKurus', '<=', convertToKurus(maxPrice));
  }
  return from ? query.modify(filterAvailableOffers, { from, to }) : query;
}
