import { insertRow } from '../db.js';
import { fetchPage, mapPage } from '../utils/paging.js';
import { parseListingRow } from './listingModel.js';
import { AUTHOR_COLUMNS } from './userModel.js';

const OLDEST_FIRST = [{ column: 'listingRevisions.id', property: 'revisionId', order: 'asc' }];

/** @param {{ id: string } | { listingId: string }} condition */
export async function findRevision(connection, condition) {
  const row = await connection('listingRevisions').where(condition).first();
  return row && { ...row, details: JSON.parse(row.details) };
}

export function insertRevision(connection, { listingId, details }) {
  return insertRow(connection, 'listingRevisions', {
    listingId,
    details: JSON.stringify(details),
    status: 'pending',
    createdAt: new Date(),
  });
}

export function markRevisionRejected(connection, listingId, rejectReason) {
  return connection('listingRevisions')
    .where({ listingId })
    .update({ status: 'rejected', rejectReason });
}

export function deleteRevision(connection, listingId) {
  return connection('listingRevisions').where({ listingId }).delete();
}

/** Lists the listings that have a pending revision, each with its owner and proposed `details`. */
export async function listPendingRevisions(connection, paging) {
  const query = connection('listingRevisions')
    .join('listings', 'listings.id', 'listingRevisions.listingId')
    .join('users', 'users.id', 'listings.ownerId')
    .where('listingRevisions.status', 'pending')
    .select('listings.*', 'details', AUTHOR_COLUMNS, {
      revisionId: 'listingRevisions.id',
      submittedAt: 'listingRevisions.createdAt',
    });
  const page = await fetchPage(query, paging, OLDEST_FIRST);
  return mapPage(page, (row) => ({ ...parseListingRow(row), details: JSON.parse(row.details) }));
}
