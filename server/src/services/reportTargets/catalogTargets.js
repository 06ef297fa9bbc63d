import { findApprovedListing, findListing } from '../../models/listingModel.js';
import { findTip, findVisibleTip } from '../../models/tipModel.js';
import { updateListing } from '../listingService.js';
import { deleteTip } from '../tipService.js';

export const catalogTargets = {
  listing: {
    async load(connection, listingId) {
      const listing = await findApprovedListing(connection, listingId);
      return (
        listing && {
          authorId: listing.ownerId,
          snapshot: { title: listing.name, text: listing.description, mediaIds: listing.photoIds },
        }
      );
    },
    async remove(transaction, listingId, reason) {
      if (await findListing(transaction, listingId)) {
        await updateListing(transaction, listingId, {
          status: 'rejected',
          rejectReason: reason,
          editedAt: new Date(),
        });
      }
    },
  },
  tip: {
    async load(connection, tipId, reporterId) {
      const tip = await findVisibleTip(connection, tipId, reporterId);
      return tip && { authorId: tip.userId, snapshot: { title: tip.name, text: tip.text } };
    },
    async remove(transaction, tipId) {
      if (await findTip(transaction, tipId)) {
        await deleteTip(transaction, tipId);
      }
    },
  },
};
