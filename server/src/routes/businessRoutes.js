import * as business from '../controllers/businessController.js';
import * as claims from '../controllers/claimController.js';
import * as offers from '../controllers/offerController.js';
import { requireOwner } from '../middleware/ownership.js';

const requireListingOwner = requireOwner('listings', 'ownerId');

export function addBusinessRoutes(router) {
  router.get('/me/listings', business.listOwnedListings);
  router.get('/me/listings/:id', requireListingOwner, business.getOwnedListing);
  router.delete('/me/listings/:id/revision', requireListingOwner, business.discardRevision);
  router.post('/listings', business.submitListing);
  router.put('/listings/:id', requireListingOwner, business.reviseListing);
  router.patch('/listings/:id', requireListingOwner, business.updateListingAvailability);
  router.delete('/listings/:id', requireListingOwner, business.deleteOwnedListing);

  router.post('/listings/:id/claims', claims.createClaim);
  router.get('/me/claims', claims.listOwnClaims);
  router.delete('/me/claims/:id', requireOwner('listingClaims'), claims.withdrawClaim);

  router.get('/listings/:id/offers', offers.listOffers);
  router.post('/listings/:id/offers', requireListingOwner, offers.createOffer);
  router.put('/listings/:id/offers/:offerId', requireListingOwner, offers.updateOffer);
  router.delete('/listings/:id/offers/:offerId', requireListingOwner, offers.deleteOffer);
  router.get(
    '/listings/:id/offers/:offerId/calendar',
    requireListingOwner,
    offers.getOfferCalendar,
  );
  router.put('/listings/:id/offers/:offerId/calendar', requireListingOwner, offers.setBlockedDates);
}
