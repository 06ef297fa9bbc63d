import { Router } from 'express';
import * as business from '../controllers/businessController.js';
import * as claims from '../controllers/claimController.js';
import * as offers from '../controllers/offerController.js';
import { requireOwner } from '../middleware/ownership.js';

const requireListingOwner = requireOwner('listings', 'ownerId');

export const businessRouter = Router();

businessRouter.get('/me/listings', business.listOwnedListings);
businessRouter.get('/me/listings/:id', requireListingOwner, business.getOwnedListing);
businessRouter.post('/listings', business.submitListing);
businessRouter.put('/listings/:id', requireListingOwner, business.reviseListing);
businessRouter.patch('/listings/:id', requireListingOwner, business.updateListingAvailability);
businessRouter.delete('/listings/:id', requireListingOwner, business.deleteOwnedListing);

businessRouter.post('/listings/:id/claims', claims.createClaim);
businessRouter.get('/me/claims', claims.listOwnClaims);
businessRouter.delete('/me/claims/:id', requireOwner('listingClaims'), claims.withdrawClaim);

businessRouter.get('/listings/:id/offers', offers.listOffers);
businessRouter.post('/listings/:id/offers', requireListingOwner, offers.createOffer);
businessRouter.put('/listings/:id/offers/:offerId', requireListingOwner, offers.updateOffer);
businessRouter.delete('/listings/:id/offers/:offerId', requireListingOwner, offers.deleteOffer);
businessRouter.get(
  '/listings/:id/offers/:offerId/calendar',
  requireListingOwner,
  offers.getOfferCalendar,
);
businessRouter.put(
  '/listings/:id/offers/:offerId/calendar',
  requireListingOwner,
  offers.setBlockedDates,
);
