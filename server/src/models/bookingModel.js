import { OPEN_BOOKING_STATUSES } from '../constants/bookings.js';
import { insertRow } from '../db.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { getTurkeyDate } from '../utils/turkeyTime.js';
import { selectWithListingAndMember } from './listingJoin.js';

const REQUESTED_THEN_SOONEST = [
  { column: 'bookings.status', order: 'desc' },
  { column: 'bookings.startDate', order: 'asc' },
  { column: 'bookings.id', order: 'asc' },
];

/** Selects bookings with their listing and member. */
export function selectBookings(connection, condition) {
  return selectWithListingAndMember(connection, 'bookings').where(condition);
}

export function selectOpenBookings(connection, condition) {
  return selectBookings(connection, condition).whereIn('bookings.status', OPEN_BOOKING_STATUSES);
}

/** @param {{ userId: string } | { listingId: string }} condition */
export function listBookings(connection, condition, { period, ...paging }) {
  if (period === 'current') {
    return fetchPage(selectOpenBookings(connection, condition), paging, REQUESTED_THEN_SOONEST);
  }
  const query = selectBookings(connection, condition);
  if (period === 'past') {
    query.whereNotIn('bookings.status', OPEN_BOOKING_STATUSES);
  }
  return fetchPage(query, paging, sortNewestFirst('bookings'));
}

export function findBooking(connection, bookingId) {
  return selectBookings(connection, { 'bookings.id': bookingId }).first();
}

export function findBookingByClientKey(connection, { userId, clientKey }) {
  return selectBookings(connection, { userId, clientKey }).first();
}

export async function hasUnansweredBooking(connection, { userId, listingId }) {
  const booking = await connection('bookings')
    .where({ userId, listingId, status: 'requested' })
    .where('expiresAt', '>', new Date())
    .first('id');
  return Boolean(booking);
}

export async function hasCompletedBooking(connection, { userId, listingId }) {
  const booking = await connection('bookings')
    .where({ userId, listingId, status: 'completed' })
    .first('id');
  return Boolean(booking);
}

export function listExpiredBookingIds(connection) {
  return connection('bookings')
    .where({ status: 'requested' })
    .where('expiresAt', '<=', new Date())
    .pluck('id');
}

export function listEndedBookingIds(connection) {
  return connection('bookings')
    .where({ status: 'confirmed' })
    .where('endDate', '<', getTurkeyDate())
    .pluck('id');
}

export function insertBooking(connection, { pickup, ...booking }) {
  return insertRow(connection, 'bookings', {
    status: 'requested',
    createdAt: new Date(),
    pickup: pickup ? JSON.stringify(pickup) : null,
    ...booking,
  });
}

export function updateBooking(connection, bookingId, changes) {
  return connection('bookings').where({ id: bookingId }).update(changes);
}

export function anonymizeBookings(connection, userId) {
  return connection('bookings')
    .where({ userId })
    .update({ userId: null, note: '', pickup: null, clientKey: null });
}
