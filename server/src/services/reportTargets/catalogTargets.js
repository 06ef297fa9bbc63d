import { findApprovedListing } from '../../models/listingModel.js';
import { findVisibleTip } from '../../models/tipModel.js';

export const catalogTargets = {
  listing: {
    async load(connection, listingId) {
      const listing = await findApprovedListing(connection, listingId);
      return (
        listing && {
          authorId: listing.ownerId,
          snapshot: { title: listing.name, text: listing.description },
        }
      );
    },
  },
  tip: {
    async load(connection, tipId, reporterId) {
      const tip = await findVisibleTip(connection, tipId, reporterId);
      return tip && { authorId: tip.userId, snapshot: { title: tip.name, text: tip.text } };
    },
  },
};
