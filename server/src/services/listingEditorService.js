import { db } from '../db.js';
import { assertFound, ConflictError, NotFoundError } from '../errors.js';
import { findListing, lockListing } from '../models/listingModel.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import { normalizeListingDetails } from '../utils/listingDetails.js';
import { createListing, deleteListing, updateListing } from './listingService.js';
import { attachMedia, releaseMedia, replaceMedia } from './mediaService.js';

/** Returns `listing` if it is public and has no owner. */
export function assertOwnerless(listing) {
  if (assertFound(listing).status !== 'approved') {
    throw new NotFoundError();
  }
  if (listing.ownerId) {
    throw new ConflictError('listingHasOwner');
  }
  return listing;
}

function logListingAction(transaction, { moderatorId, action, listingId }) {
  return logModerationAction(transaction, {
    moderatorId,
    action,
    targetType: 'listing',
    targetId: listingId,
  });
}

export async function getOwnerlessListing(listingId) {
  return assertOwnerless(await findListing(db, listingId));
}

/** Publishes a listing with no owner, and returns its id. */
export function createOwnerlessListing({ moderatorId, input }) {
  const details = normalizeListingDetails(input);
  return db.transaction(async (transaction) => {
    await attachMedia(transaction, { userId: moderatorId, mediaIds: details.photoIds });
    const listing = await createListing(transaction, {
      ...details,
      status: 'approved',
      editedAt: new Date(),
    });
    await logListingAction(transaction, { moderatorId, action: 'create', listingId: listing.id });
    return listing.id;
  });
}

export function updateOwnerlessListing({ moderatorId, listingId, input }) {
  const details = normalizeListingDetails(input);
  return db.transaction(async (transaction) => {
    const listing = assertOwnerless(await lockListing(transaction, listingId));
    await replaceMedia(transaction, {
      userId: moderatorId,
      previousIds: listing.photoIds,
      nextIds: details.photoIds,
    });
    await updateListing(transaction, listingId, { ...details, editedAt: new Date() });
    await logListingAction(transaction, { moderatorId, action: 'update', listingId });
  });
}

export function deleteOwnerlessListing({ moderatorId, listingId }) {
  return db.transaction(async (transaction) => {
    const listing = assertOwnerless(await lockListing(transaction, listingId));
    await deleteListing(transaction, listingId);
    await releaseMedia(transaction, listing.photoIds);
    await logListingAction(transaction, { moderatorId, action: 'delete', listingId });
  });
}
