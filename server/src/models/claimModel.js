import { insertRow } from '../db.js';
import { fetchPage, sortNewestFirst, sortOldestFirst } from '../utils/paging.js';
import { selectWithListingAndMember } from './listingJoin.js';

export function listUserClaims(connection, userId, paging) {
  const query = selectWithListingAndMember(connection, 'listingClaims').where({ userId });
  return fetchPage(query, paging, sortNewestFirst('listingClaims'));
}

export function listPendingClaims(connection, paging) {
  const query = selectWithListingAndMember(connection, 'listingClaims').where(
    'listingClaims.status',
    'pending',
  );
  return fetchPage(query, paging, sortOldestFirst('listingClaims'));
}

export function findClaims(connection, condition) {
  return connection('listingClaims').where(condition);
}

export function insertClaim(connection, claim) {
  return insertRow(connection, 'listingClaims', {
    ...claim,
    status: 'pending',
    createdAt: new Date(),
  });
}

export function markClaimRejected(connection, claimId, rejectReason) {
  return findClaims(connection, { id: claimId }).update({ status: 'rejected', rejectReason });
}

export function deleteClaims(connection, condition) {
  return findClaims(connection, condition).delete();
}
