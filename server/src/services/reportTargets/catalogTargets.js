import { findApprovedListing } from '../../models/listingModel.js';
import { findTip, findVisibleTip } from '../../models/tipModel.js';
import { removeListing } from '../listingReviewService.js';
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
    remove: removeListing,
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
