import { db } from '../db.js';
import { assertFound, ConflictError, NotFoundError } from '../errors.js';
import { findListing, lockListing } from '../models/listingModel.js';
import { normalizeListingDetails } from '../utils/listingDetails.js';
import { applyEditorChange } from './editorService.js';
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

export async function getOwnerlessListing(listingId) {
  return assertOwnerless(await findListing(db, listingId));
}

/** Publishes a listing with no owner, and returns its id. */
export function createOwnerlessListing({ moderatorId, input }) {
  const details = normalizeListingDetails(input);
  const entry = { moderatorId, action: 'create', targetType: 'listing' };
  return applyEditorChange(entry, async (transaction) => {
    await attachMedia(transaction, { userId: moderatorId, mediaIds: details.photoIds });
    const listing = await createListing(transaction, {
      ...details,
      status: 'approved',
      editedAt: new Date(),
    });
    return listing.id;
  });
}

export function updateOwnerlessListing({ moderatorId, listingId, input }) {
  const details = normalizeListingDetails(input);
  const entry = { moderatorId, action: 'update', targetType: 'listing', targetId: listingId };
  return applyEditorChange(entry, async (transaction) => {
    const listing = assertOwnerless(await lockListing(transaction, listingId));
    await replaceMedia(transaction, {
      userId: moderatorId,
      previousIds: listing.photoIds,
      nextIds: details.photoIds,
    });
    await updateListing(transaction, listingId, { ...details, editedAt: new Date() });
  });
}

export function deleteOwnerlessListing({ moderatorId, listingId }) {
  const entry = { moderatorId, action: 'delete', targetType: 'listing', targetId: listingId };
  return applyEditorChange(entry, async (transaction) => {
    const listing = assertOwnerless(await lockListing(transaction, listingId));
    await deleteListing(transaction, listingId);
    await releaseMedia(transaction, listing.photoIds);
  });
}
