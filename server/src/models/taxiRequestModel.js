import { sortBy } from 'lodash-es';
import { OPEN_TAXI_STATUSES } from '../constants/bookings.js';
import { insertRow } from '../db.js';
import { filterByBounds, getBoundsAround } from '../utils/geo.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { selectListings } from './listingFilters.js';
import { selectWithListingAndMember } from './listingJoin.js';
import { selectNearestSummaries } from './listingGeoModel.js';

function selectOperatorsWithin(connection, { isOnDuty, ...area }) {
  const operators = selectListings(connection, 'by_duty', { category: 'taxi' })
    .where({ isOnDuty })
    .modify(filterByBounds, getBoundsAround(area.origin, area.radiusMeters));
  return selectNearestSummaries(connection, operators, area).select('phone');
}

/** Lists the nearest operators of each of `areas`: `{ isOnDuty, origin, radiusMeters, rowCount }`. */
export async function listOperatorsWithin(connection, areas) {
  const queries = areas.map((area) => selectOperatorsWithin(connection, area));
  const operators = await connection.unionAll(queries, true);
  return sortBy(operators, [
    (operator) => Number(operator.distanceMeters),
    (operator) => Number(operator.id),
  ]);
}

/** Selects taxi requests with their operator's listing and their member. */
export function selectTaxiRequests(connection, condition) {
  return selectWithListingAndMember(connection, 'taxiRequests').where(condition);
}

export function selectOpenTaxiRequests(connection, condition) {
  return selectTaxiRequests(connection, condition).whereIn(
    'taxiRequests.status',
    OPEN_TAXI_STATUSES,
  );
}

/** @param {{ userId: string } | { listingId: string }} condition */
export function listTaxiRequests(connection, condition, { period, ...paging }) {
  const query =
    period === 'current'
      ? selectOpenTaxiRequests(connection, condition)
      : selectTaxiRequests(connection, condition);
  if (period === 'past') {
    query.whereNotIn('taxiRequests.status', OPEN_TAXI_STATUSES);
  }
  return fetchPage(query, paging, sortNewestFirst('taxiRequests'));
}

export function findTaxiRequest(connection, requestId) {
  return selectTaxiRequests(connection, { 'taxiRequests.id': requestId }).first();
}

export function findTaxiRequestByClientKey(connection, { userId, clientKey }) {
  return selectTaxiRequests(connection, { userId, clientKey }).first();
}

export async function lockTaxiRequest(transaction, requestId) {
  // FOR UPDATE on the joined query would also lock the listing and the user.
  await transaction('taxiRequests').where({ id: requestId }).first('id').forUpdate();
  return findTaxiRequest(transaction, requestId);
}

export function listExpiredTaxiRequestIds(connection) {
  return connection('taxiRequests')
    .where({ status: 'sent' })
    .where('expiresAt', '<=', new Date())
    .pluck('id');
}

export function insertTaxiRequest(connection, { pickup, dropoff, ...taxiRequest }) {
  return insertRow(connection, 'taxiRequests', {
    status: 'sent',
    createdAt: new Date(),
    pickup: JSON.stringify(pickup),
    dropoff: JSON.stringify(dropoff),
    ...taxiRequest,
  });
}

export function updateTaxiRequest(connection, requestId, changes) {
  return connection('taxiRequests').where({ id: requestId }).update(changes);
}

export function anonymizeTaxiRequests(connection, userId) {
  return connection('taxiRequests')
    .where({ userId })
    .update({ userId: null, pickup: null, dropoff: null, clientKey: null });
}
