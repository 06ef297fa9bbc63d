import { compact, isEmpty, isEqual, keyBy, omit, partition, pickBy, uniq, uniqBy } from 'lodash-es';
import { findListing, lockListings } from '../models/listingModel.js';
import {
  findListingIdsByIdentity,
  findSources,
  insertSources,
} from '../models/listingSourceModel.js';
import { isSamePlace, listNearbyIdentityKeys } from '../utils/listingIdentity.js';
import { createListings, updateListing } from './listingService.js';

/**
 * @typedef {object} ImportRecord
 * @property {string} sourceKey Identifies the record across imports.
 * @property {object} fields Listing fields. An unknown value is null.
 */

const ATTRIBUTION_SEPARATOR = '; ';

/** The record that created a listing updates all of its fields. Any other only fills unknown ones. */
function selectChanges(listing, fields, isPrimary) {
  return pickBy(
    omit(fields, 'attribution'),
    (value, name) =>
      value !== null && (isPrimary ? !isEqual(value, listing[name]) : listing[name] === null),
  );
}

/** Applies a record to its listing, and returns the outcome. */
async function applyRecord(transaction, listing, { fields }, isPrimary) {
  if (!listing) {
    return 'left deleted';
  }
  if (listing.ownerId || listing.editedAt) {
    return 'left as edited';
  }
  const changes = selectChanges(listing, fields, isPrimary);
  if (isEmpty(changes)) {
    return 'unchanged';
  }
  const attributions = uniq(
    compact([...(listing.attribution?.split(ATTRIBUTION_SEPARATOR) ?? []), fields.attribution]),
  );
  const attribution = attributions.join(ATTRIBUTION_SEPARATOR) || null;
  Object.assign(listing, await updateListing(transaction, listing.id, { ...changes, attribution }));
  return 'updated';
}

async function importKnownRecords(transaction, records, sourcesByKey, summary) {
  const listingIds = compact(records.map((record) => sourcesByKey[record.sourceKey].listingId));
  const listingsById = keyBy(await lockListings(transaction, listingIds), 'id');
  for (const record of records) {
    const { listingId, isPrimary } = sourcesByKey[record.sourceKey];
    summary.add(
      `listings ${await applyRecord(transaction, listingsById[listingId], record, isPrimary)}`,
    );
  }
}

async function importNewRecords(transaction, records, summary) {
  const identityKeys = records.flatMap((record) => listNearbyIdentityKeys(record.fields));
  const storedListings = await lockListings(
    transaction,
    await findListingIdsByIdentity(transaction, identityKeys),
  );

  const knownPlaces = [...storedListings];
  const originalRecords = [];
  const duplicateRecords = [];
  for (const record of records) {
    if (knownPlaces.some((place) => isSamePlace(place, record.fields))) {
      duplicateRecords.push(record);
    } else {
      originalRecords.push(record);
      knownPlaces.push(record.fields);
    }
  }

  const createdListings = await createListings(
    transaction,
    originalRecords.map(({ fields }) => ({ ...fields, status: 'approved' })),
  );
  const sources = originalRecords.map(({ sourceKey }, index) => ({
    sourceKey,
    listingId: createdListings[index].id,
    isPrimary: true,
  }));
  for (const record of duplicateRecords) {
    const { id: listingId } = [...storedListings, ...createdListings].find((listing) =>
      isSamePlace(listing, record.fields),
    );
    await applyRecord(transaction, await findListing(transaction, listingId), record, false);
    sources.push({ sourceKey: record.sourceKey, listingId, isPrimary: false });
  }
  await insertSources(transaction, sources);
  summary.add('listings created', originalRecords.length);
  summary.add('duplicates merged', duplicateRecords.length);
}

/**
 * Creates or updates the listings of `records`. It never changes a listing that has an owner or
 * that a person edited, and never restores a deleted one.
 * @param {ImportRecord[]} records
 */
export async function importListings(transaction, records, summary) {
  const uniqueRecords = uniqBy(records, 'sourceKey');
  const sourcesByKey = keyBy(
    await findSources(
      transaction,
      uniqueRecords.map((record) => record.sourceKey),
    ),
    'sourceKey',
  );
  const [knownRecords, newRecords] = partition(
    uniqueRecords,
    (record) => sourcesByKey[record.sourceKey],
  );
  await importKnownRecords(transaction, knownRecords, sourcesByKey, summary);
  await importNewRecords(transaction, newRecords, summary);
}
