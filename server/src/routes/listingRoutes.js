import * as controller from '../controllers/listingController.js';

export function addListingRoutes(router) {
  router.get('/listings', controller.listListings);
  router.get('/listings/:id', controller.getListing);
  router.get('/map', controller.listMapMarkers);
}
