import { db } from '../db.js';
import { ConflictError, ValidationError } from '../errors.js';
import * as claimModel from '../models/claimModel.js';
import { lockListing } from '../models/listingModel.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import { normalizePhoneNumber } from '../utils/contacts.js';
import { assertOwnerless } from './listingEditorService.js';
import { grantBusinessRole, notifyListingDecision } from './listingReviewService.js';
import { updateListing } from './listingService.js';
import { refreshListingRating } from './tipService.js';

/** Claims a listing with no owner, and returns the claim's id. It replaces the user's earlier claim. */
export function createClaim({ userId, listingId, phone, evidence, permitNumber }) {
  const claim = { userId, listingId, evidence, phone: normalizePhoneNumber(phone) };
  return db.transaction(async (transaction) => {
    const listing = await lockListing(transaction, listingId);
    assertOwnerless(listing);
    const isHousing = listing.category === 'housing';
    if (isHousing && !permitNumber) {
      throw new ValidationError('permitRequired', { field: 'permitNumber' });
    }
    await claimModel.deleteClaims(transaction, { userId, listingId });
    return claimModel.insertClaim(transaction, {
      ...claim,
      permitNumber: isHousing ? permitNumber : null,
    });
  });
}

async function lockPendingClaim(transaction, claimId) {
  const condition = { id: claimId, status: 'pending' };
  const [unlockedClaim] = await claimModel.findClaims(transaction, condition);
  const listing = unlockedClaim && (await lockListing(transaction, unlockedClaim.listingId));
  const [claim] = await claimModel.findClaims(transaction, condition);
  if (!claim) {
    throw new ConflictError('statusChanged');
  }
  return { claim, listing };
}

/** Makes the claimant the owner, and closes every other claim on the listing. */
export function approveClaim({ claimId, moderatorId }) {
  return db.transaction(async (transaction) => {
    const { claim, listing } = await lockPendingClaim(transaction, claimId);
    const pendingClaims = await claimModel.findClaims(transaction, {
      listingId: listing.id,
      status: 'pending',
    });
    await grantBusinessRole(transaction, claim.userId);
    await claimModel.deleteClaims(transaction, { listingId: listing.id });
    await updateListing(transaction, listing.id, {
      ownerId: claim.userId,
      phone: listing.phone ?? claim.phone,
      permitNumber: claim.permitNumber ?? listing.permitNumber,
      editedAt: new Date(),
    });
    // The new owner's own rating no longer counts.
    await refreshListingRating(transaction, listing.id);
    await logModerationAction(transaction, {
      moderatorId,
      action: 'approve',
      targetType: 'claim',
      targetId: claimId,
    });
    for (const { userId } of pendingClaims) {
      const isNewOwner = userId === claim.userId;
      await notifyListingDecision(transaction, {
        userId,
        type: isNewOwner ? 'claimApproved' : 'claimSuperseded',
        params: { name: listing.name },
        link: isNewOwner ? `/my-listings/${listing.id}?segment=details` : `/listings/${listing.id}`,
      });
    }
  });
}

export function rejectClaim({ claimId, moderatorId, reason }) {
  return db.transaction(async (transaction) => {
    const { claim, listing } = await lockPendingClaim(transaction, claimId);
    await claimModel.markClaimRejected(transaction, claimId, reason);
    await logModerationAction(transaction, {
      moderatorId,
      action: 'reject',
      targetType: 'claim',
      targetId: claimId,
      reason,
    });
    await notifyListingDecision(transaction, {
      userId: claim.userId,
      type: 'claimRejected',
      params: { name: listing.name, reason },
      link: '/my-listings',
    });
  });
}
