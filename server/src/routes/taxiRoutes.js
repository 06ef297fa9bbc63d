import * as controller from '../controllers/taxiController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addTaxiRoutes(router) {
  router.get('/taxi-operators', controller.listOperators);
  router.get('/taxi', controller.listOwnTaxiRequests);
  router.post('/taxi', controller.createTaxiRequest);
  router.get('/taxi/:id', controller.getTaxiRequest);
  router.post('/taxi/:id/accept', controller.acceptTaxiRequest);
  router.post('/taxi/:id/decline', controller.declineTaxiRequest);
  router.post('/taxi/:id/arrive', controller.markTaxiArrived);
  router.post('/taxi/:id/finish', controller.finishTaxiTrip);
  router.post('/taxi/:id/cancel', controller.cancelTaxiRequest);
  router.get(
    '/listings/:id/taxi',
    requireOwner('listings', 'ownerId'),
    controller.listOperatorTaxiRequests,
  );
}
