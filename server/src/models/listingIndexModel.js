import { isEqual, uniqWith } from 'lodash-es';
import { insertRows } from '../db.js';
import { listIdentityKeys } from '../utils/listingIdentity.js';
import { convertToWeekIntervals } from '../utils/openingHours.js';
import { listNameWords } from '../utils/searchTerms.js';
import { updateMapCells } from './mapCellModel.js';
import { insertWords } from './spellingModel.js';
import { deleteTerms, insertTerms } from './termIndex.js';

export const LISTING_TERM_INDEX = { termTable: 'listingTerms', itemTable: 'listings' };

function listIntervalRows({ id, hours }) {
  const intervals = uniqWith(convertToWeekIntervals(hours ?? []), isEqual);
  return intervals.map((interval) => ({ listingId: id, ...interval }));
}

function listIdentityRows(listing) {
  return listIdentityKeys(listing).map((identityKey) => ({ identityKey, listingId: listing.id }));
}

/**
 * Adds the approved ones of `listings` to the search, opening-hours and map tables. Listings of
 * every status get identity keys, so that an import does not duplicate a hidden one.
 */
export async function addToIndexes(transaction, listings) {
  await insertRows(transaction, 'listingIdentities', listings.flatMap(listIdentityRows), {
    ignoreDuplicates: true,
  });
  const approvedListings = listings.filter((listing) => listing.status === 'approved');
  if (approvedListings.length === 0) {
    return;
  }
  await updateMapCells(transaction, approvedListings, 1);
  await insertTerms(transaction, LISTING_TERM_INDEX, approvedListings);
  await insertWords(
    transaction,
    approvedListings.flatMap((listing) => listNameWords(listing.searchText)),
  );
  await insertRows(transaction, 'openingIntervals', approvedListings.flatMap(listIntervalRows));
}

export async function removeFromIndexes(transaction, listing) {
  if (listing.status !== 'approved') {
    return;
  }
  await updateMapCells(transaction, [listing], -1);
  await deleteTerms(transaction, LISTING_TERM_INDEX, listing);
  await transaction('openingIntervals').where({ listingId: listing.id }).delete();
}
