import { difference } from 'lodash-es';
import { db } from '../db.js';
import { ConflictError } from '../errors.js';
import { lockListing } from '../models/listingModel.js';
import * as revisionModel from '../models/listingRevisionModel.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import { copyListingToOffers } from '../models/offerModel.js';
import { findUser, updateUser } from '../models/userModel.js';
import { emitResourceChange } from '../realtime/emitter.js';
import { isPublished } from '../utils/listingDetails.js';
import { listHeldPhotoIds } from './businessService.js';
import { updateListing } from './listingService.js';
import { releaseMedia } from './mediaService.js';
import { enqueueNotification } from './notificationService.js';

export async function grantBusinessRole(transaction, userId) {
  const user = await findUser(transaction, userId);
  if (user.role === 'member') {
    await updateUser(transaction, userId, { role: 'business' });
    emitResourceChange(transaction, [userId], 'account');
  }
}

/** Sends a moderator's decision about a listing or a claim, and refreshes the member's listings. */
export async function notifyListingDecision(transaction, notification) {
  await enqueueNotification(transaction, { ...notification, topic: 'account' });
  emitResourceChange(transaction, [notification.userId], 'myListings');
}

async function lockPendingRevision(transaction, revisionId) {
  const condition = { id: revisionId, status: 'pending' };
  const revision = await revisionModel.findRevision(transaction, condition);
  const listing = revision && (await lockListing(transaction, revision.listingId));
  // The revision may have been replaced or decided while this transaction waited for the lock.
  if (!listing || !(await revisionModel.findRevision(transaction, condition))) {
    throw new ConflictError('statusChanged');
  }
  return { listing, revision };
}

async function recordDecision(transaction, listing, { moderatorId, action, reason }) {
  await logModerationAction(transaction, {
    moderatorId,
    action,
    targetType: 'listing',
    targetId: listing.id,
    reason,
  });
  await notifyListingDecision(transaction, {
    userId: listing.ownerId,
    type: action === 'approve' ? 'listingApproved' : 'listingRejected',
    params: { name: listing.name, reason },
    link: `/my-listings/${listing.id}?segment=details`,
  });
}

/** Applies a revision to its listing. A listing that its owner has hidden stays hidden. */
export function approveRevision({ revisionId, moderatorId }) {
  return db.transaction(async (transaction) => {
    const { listing, revision } = await lockPendingRevision(transaction, revisionId);
    await grantBusinessRole(transaction, listing.ownerId);
    const approvedListing = await updateListing(transaction, listing.id, {
      ...revision.details,
      status: listing.status === 'hidden' ? 'hidden' : 'approved',
      rejectReason: null,
    });
    await copyListingToOffers(transaction, approvedListing);
    await revisionModel.deleteRevision(transaction, listing.id);
    await releaseMedia(
      transaction,
      difference(listHeldPhotoIds(listing, revision), approvedListing.photoIds),
    );
    await recordDecision(transaction, approvedListing, { moderatorId, action: 'approve' });
  });
}

/** Rejects a revision. The approved version of a published listing stays as it is. */
export function rejectRevision({ revisionId, moderatorId, reason }) {
  return db.transaction(async (transaction) => {
    const { listing } = await lockPendingRevision(transaction, revisionId);
    await revisionModel.markRevisionRejected(transaction, listing.id, reason);
    if (!isPublished(listing)) {
      await updateListing(transaction, listing.id, { status: 'rejected', rejectReason: reason });
    }
    await recordDecision(transaction, listing, { moderatorId, action: 'reject', reason });
  });
}

/** Unpublishes a reported listing. Only an approved edit publishes it again. */
export async function removeListing(transaction, listingId, reason) {
  const listing = await lockListing(transaction, listingId);
  if (!listing) {
    return;
  }
  await revisionModel.markRevisionRejected(transaction, listingId, reason);
  await updateListing(transaction, listingId, {
    status: 'rejected',
    rejectReason: reason,
    editedAt: new Date(),
  });
  if (listing.ownerId) {
    emitResourceChange(transaction, [listing.ownerId], 'myListings');
  }
}
