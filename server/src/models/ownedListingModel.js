import { fetchPage, mapPage, sortNewestFirst } from '../utils/paging.js';
import { parseListingRow } from './listingModel.js';

function countUnansweredRequests(connection, tableName, status) {
  return connection(tableName)
    .where({ listingId: connection.ref('listings.id'), status })
    .where('expiresAt', '>', new Date())
    .count();
}

function selectOwnedListings(connection) {
  return connection('listings')
    .leftJoin('listingRevisions', 'listingRevisions.listingId', 'listings.id')
    .select('listings.*', {
      revisionStatus: 'listingRevisions.status',
      revisionRejectReason: 'listingRevisions.rejectReason',
      revisionDetails: 'listingRevisions.details',
      bookingRequestCount: countUnansweredRequests(connection, 'bookings', 'requested'),
      taxiRequestCount: countUnansweredRequests(connection, 'taxiRequests', 'sent'),
    });
}

function parseOwnedListingRow(row) {
  return { ...parseListingRow(row), revisionDetails: JSON.parse(row.revisionDetails) };
}

export async function listOwnedListings(connection, ownerId, paging) {
  const query = selectOwnedListings(connection).where({ ownerId });
  return mapPage(await fetchPage(query, paging, sortNewestFirst('listings')), parseOwnedListingRow);
}

export async function getOwnedListing(connection, listingId) {
  return parseOwnedListingRow(
    await selectOwnedListings(connection).where('listings.id', listingId).first(),
  );
}

export function listOwnedListingIds(connection, ownerId) {
  return connection('listings').where({ ownerId }).orderBy('id').pluck('id');
}

/** Whether any booking or taxi request, in any status, refers to the listing. */
export async function hasRequestHistory(connection, listingId) {
  const request =
    (await connection('bookings').where({ listingId }).first('id')) ??
    (await connection('taxiRequests').where({ listingId }).first('id'));
  return Boolean(request);
}
