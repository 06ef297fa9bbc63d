import { insertRows } from '../db.js';

export function findSources(connection, sourceKeys) {
  return connection('listingSources').whereIn('sourceKey', sourceKeys);
}

/** @param {{ sourceKey: string, listingId: string, isPrimary: boolean }[]} sources */
export function insertSources(connection, sources) {
  return insertRows(connection, 'listingSources', sources);
}

export function findListingIdsByIdentity(connection, identityKeys) {
  return connection('listingIdentities').whereIn('identityKey', identityKeys).pluck('listing_id');
}
