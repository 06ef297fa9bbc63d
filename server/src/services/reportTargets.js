import { findApprovedListing } from '../models/listingModel.js';
import { findVisibleTip } from '../models/tipModel.js';

/**
 * The kinds of reportable content. `load` returns the author and a copy of the content, or
 * undefined if the reporter cannot see it.
 */
export const REPORT_TARGETS = {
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
