import { insertRow, insertRows } from '../db.js';
import { getTurkeyDate } from '../utils/turkeyTime.js';
import { filterAvailableOffers, selectLowestPrice } from './offerFilters.js';

/** Lists a listing's offers, cheapest first. */
export function listOffers(connection, listingId) {
  return connection('offers').where({ listingId }).orderBy(['priceKurus', 'id']);
}

export function listAvailableOfferIds(connection, listingId, dates) {
  return listOffers(connection, listingId).modify(filterAvailableOffers, dates).pluck('id');
}

export function listLowestPrices(connection, listingIds, filters) {
  return connection('listings')
    .select('id', { matchingPriceKurus: selectLowestPrice(connection, filters) })
    .whereIn('id', listingIds);
}

export function findOffer(connection, { listingId, offerId }) {
  return connection('offers').where({ id: offerId, listingId }).first();
}

export function insertOffer(connection, { id: listingId, category, city }, fields) {
  return insertRow(connection, 'offers', { ...fields, listingId, category, city });
}

export function updateOffer(connection, offerId, changes) {
  return connection('offers').where({ id: offerId }).update(changes);
}

/** Updates the copies of the listing's `category` and `city` on its offers. */
export function copyListingToOffers(connection, { id: listingId, category, city }) {
  return connection('offers').where({ listingId }).update({ category, city });
}

export function deleteOffer(connection, offerId) {
  return connection('offers').where({ id: offerId }).delete();
}

function selectFutureDates(connection, tableName, offerId) {
  return connection(tableName)
    .where({ offerId })
    .where('date', '>=', getTurkeyDate())
    .orderBy('date');
}

export function listBlockedDates(connection, offerId) {
  return selectFutureDates(connection, 'blockedDates', offerId).pluck('date');
}

/** Returns the number of confirmed bookings on each future date that has any. */
export async function listBookedDates(connection, offerId) {
  const rows = await selectFutureDates(connection, 'bookedDates', offerId)
    .select('date')
    .count({ bookingCount: '*' })
    .groupBy('date');
  return rows.map(({ date, bookingCount }) => ({ date, bookingCount: Number(bookingCount) }));
}

export async function replaceBlockedDates(connection, offerId, dates) {
  await connection('blockedDates').where({ offerId }).delete();
  await insertRows(
    connection,
    'blockedDates',
    dates.map((date) => ({ offerId, date })),
    { ignoreDuplicates: true },
  );
}

export function insertBookedDates(connection, { offerId, bookingId, dates }) {
  return insertRows(
    connection,
    'bookedDates',
    dates.map((date) => ({ offerId, bookingId, date })),
  );
}

export function deleteBookedDates(connection, bookingId) {
  return connection('bookedDates').where({ bookingId }).delete();
}
