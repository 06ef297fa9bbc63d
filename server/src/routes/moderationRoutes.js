import * as claims from '../controllers/claimController.js';
import * as listings from '../controllers/listingModerationController.js';
import { countQueueItems } from '../controllers/moderationQueueController.js';

export function addModerationRoutes(router) {
  router.get('/moderation/counts', countQueueItems);

  router.get('/moderation/revisions', listings.listPendingRevisions);
  router.post('/moderation/revisions/:id/approve', listings.approveRevision);
  router.post('/moderation/revisions/:id/reject', listings.rejectRevision);

  router.get('/moderation/claims', claims.listPendingClaims);
  router.post('/moderation/claims/:id/approve', claims.approveClaim);
  router.post('/moderation/claims/:id/reject', claims.rejectClaim);

  router.get('/moderation/listings', listings.listOwnerlessListings);
  router.post('/moderation/listings', listings.createOwnerlessListing);
  router.get('/moderation/listings/:id', listings.getOwnerlessListing);
  router.put('/moderation/listings/:id', listings.updateOwnerlessListing);
  router.delete('/moderation/listings/:id', listings.deleteOwnerlessListing);
}
