import { difference, union } from 'lodash-es';
import { db } from '../db.js';
import { assertFound, ConflictError, ValidationError } from '../errors.js';
import { lockListing } from '../models/listingModel.js';
import * as revisionModel from '../models/listingRevisionModel.js';
import { copyListingToOffers, listOffers } from '../models/offerModel.js';
import { hasRequestHistory } from '../models/ownedListingModel.js';
import { isPublished, normalizeListingDetails } from '../utils/listingDetails.js';
import { createListing, deleteListing, updateListing } from './listingService.js';
import { attachMedia, releaseMedia, replaceMedia } from './mediaService.js';

/** A listing and its revision share one media reference per photo. */
export function listHeldPhotoIds(listing, revision) {
  return union(listing.photoIds, revision?.details.photoIds);
}

/** Unlike a listing with no owner, a business needs an address, a phone and, for housing, a permit. */
function normalizeBusinessDetails(input) {
  const details = normalizeListingDetails(input);
  const missingField = ['address', 'phone'].find((field) => !details[field]);
  if (missingField) {
    throw new ValidationError('businessContactRequired', { field: missingField });
  }
  if (details.category === 'housing' && !details.permitNumber) {
    throw new ValidationError('permitRequired', { field: 'permitNumber' });
  }
  return details;
}

/** Creates a pending listing with its first revision, and returns the listing's id. */
export function submitListing({ ownerId, input }) {
  const details = normalizeBusinessDetails(input);
  return db.transaction(async (transaction) => {
    await attachMedia(transaction, { userId: ownerId, mediaIds: details.photoIds });
    const listing = await createListing(transaction, {
      ...details,
      ownerId,
      status: 'pending',
      editedAt: new Date(),
    });
    await revisionModel.insertRevision(transaction, { listingId: listing.id, details });
    return listing.id;
  });
}

/**
 * Submits an edit for review. A published listing keeps its fields until the edit is approved.
 * Each edit gets a new revision id, so a moderator cannot approve text that they have not seen.
 */
export function reviseListing({ listingId, input }) {
  const details = normalizeBusinessDetails(input);
  return db.transaction(async (transaction) => {
    const previous = assertFound(await lockListing(transaction, listingId));
    if (isPublished(previous) && details.category !== previous.category) {
      throw new ValidationError('categoryLocked', { field: 'category' });
    }
    const previousRevision = await revisionModel.findRevision(transaction, { listingId });
    const changes = isPublished(previous)
      ? {}
      : { ...details, status: 'pending', rejectReason: null };
    const listing = await updateListing(transaction, listingId, {
      ...changes,
      editedAt: new Date(),
    });
    await copyListingToOffers(transaction, listing);
    await replaceMedia(transaction, {
      userId: listing.ownerId,
      previousIds: listHeldPhotoIds(previous, previousRevision),
      nextIds: listHeldPhotoIds(listing, { details }),
    });
    await revisionModel.deleteRevision(transaction, listingId);
    await revisionModel.insertRevision(transaction, { listingId, details });
  });
}

async function lockPublishedListing(transaction, listingId) {
  const listing = assertFound(await lockListing(transaction, listingId));
  if (!isPublished(listing)) {
    throw new ConflictError('listingNotApproved');
  }
  return listing;
}

/** Deletes the pending or rejected edit of a published listing, with the photos that it added. */
export function discardRevision(listingId) {
  return db.transaction(async (transaction) => {
    const listing = await lockPublishedListing(transaction, listingId);
    const revision = await revisionModel.findRevision(transaction, { listingId });
    await revisionModel.deleteRevision(transaction, listingId);
    await releaseMedia(transaction, difference(revision?.details.photoIds, listing.photoIds));
  });
}

/** Hides or shows a published listing, or sets a taxi operator's duty. Neither needs a review. */
export function updateListingAvailability({ listingId, isHidden, isOnDuty }) {
  return db.transaction(async (transaction) => {
    const listing = await lockPublishedListing(transaction, listingId);
    const changes = {};
    if (isHidden !== undefined) {
      changes.status = isHidden ? 'hidden' : 'approved';
    }
    if (listing.category === 'taxi') {
      changes.isOnDuty = isOnDuty;
    }
    await updateListing(transaction, listingId, changes);
  });
}

/** @throws {ConflictError} If members have bookings or taxi requests with the listing. */
export function deleteOwnedListing(listingId) {
  return db.transaction(async (transaction) => {
    const listing = assertFound(await lockListing(transaction, listingId));
    if (await hasRequestHistory(transaction, listingId)) {
      throw new ConflictError('listingHasRequests');
    }
    const revision = await revisionModel.findRevision(transaction, { listingId });
    const offers = await listOffers(transaction, listingId);
    await deleteListing(transaction, listingId);
    await releaseMedia(transaction, listHeldPhotoIds(listing, revision));
    for (const { photoId } of offers) {
      await releaseMedia(transaction, [photoId]);
    }
  });
}
