import { isEqual, isUndefined, omitBy } from 'lodash-es';
import { PUBLIC_SCALAR_FIELDS } from '../constants/listingFields.js';
import { deleteTargetFavorites } from '../models/favoriteModel.js';
import { addToIndexes, removeFromIndexes } from '../models/listingIndexModel.js';
import * as listingModel from '../models/listingModel.js';
import { notifyFavoriteChange } from './favoriteService.js';

// Every write to a listing goes through this module, which keeps the index tables consistent.

/** A change to one of these fields sets `updatedAt` and notifies members who saved the listing. */
const PUBLIC_FIELDS = [...PUBLIC_SCALAR_FIELDS, 'hours', 'photoIds'];
const INDEXED_FIELDS = ['status', 'searchText', 'sortKey', 'lat', 'lng', 'hours'];

function hasChanges(previous, next, fieldNames) {
  return fieldNames.some((name) => !isEqual(previous[name], next[name]));
}

/** Creates listings from normalized fields. The caller attaches the media of `photoIds`. */
export async function createListings(transaction, fieldsList) {
  const listings = await listingModel.insertListings(transaction, fieldsList);
  await addToIndexes(transaction, listings);
  return listings;
}

export async function createListing(transaction, fields) {
  const [{ id }] = await createListings(transaction, [omitBy(fields, isUndefined)]);
  return listingModel.findListing(transaction, id);
}

/** Applies `changes` and returns the listing. The caller attaches and releases media. */
export async function updateListing(transaction, listingId, changes) {
  const previous = await listingModel.lockListing(transaction, listingId);
  const fields = { ...previous, ...omitBy(changes, isUndefined) };
  const hasPublicChanges = hasChanges(previous, fields, PUBLIC_FIELDS);
  const listing = await listingModel.saveListing(transaction, {
    ...fields,
    updatedAt: hasPublicChanges ? new Date() : previous.updatedAt,
  });

  if (hasChanges(previous, listing, INDEXED_FIELDS)) {
    await removeFromIndexes(transaction, previous);
    await addToIndexes(transaction, [listing]);
  }
  if (hasPublicChanges && listing.status === 'approved') {
    await notifyFavoriteChange(transaction, {
      targetType: 'listing',
      targetId: listingId,
      name: listing.name,
      link: `/listings/${listingId}`,
    });
  }
  return listing;
}

/** Deletes a listing and returns it. The caller releases the media of `photoIds`. */
export async function deleteListing(transaction, listingId) {
  const listing = await listingModel.lockListing(transaction, listingId);
  await removeFromIndexes(transaction, listing);
  await deleteTargetFavorites(transaction, { targetType: 'listing', targetId: listingId });
  await listingModel.deleteListing(transaction, listingId);
  return listing;
}
