import { Router } from 'express';
import * as claims from '../controllers/claimController.js';
import * as listings from '../controllers/listingModerationController.js';
import { countQueueItems } from '../controllers/moderationQueueController.js';

export const moderationRouter = Router();

moderationRouter.get('/moderation/counts', countQueueItems);

moderationRouter.get('/moderation/revisions', listings.listPendingRevisions);
moderationRouter.post('/moderation/revisions/:id/approve', listings.approveRevision);
moderationRouter.post('/moderation/revisions/:id/reject', listings.rejectRevision);

moderationRouter.get('/moderation/claims', claims.listPendingClaims);
moderationRouter.post('/moderation/claims/:id/approve', claims.approveClaim);
moderationRouter.post('/moderation/claims/:id/reject', claims.rejectClaim);

moderationRouter.get('/moderation/listings', listings.listOwnerlessListings);
moderationRouter.post('/moderation/listings', listings.createOwnerlessListing);
moderationRouter.get('/moderation/listings/:id', listings.getOwnerlessListing);
moderationRouter.put('/moderation/listings/:id', listings.updateOwnerlessListing);
moderationRouter.delete('/moderation/listings/:id', listings.deleteOwnerlessListing);
