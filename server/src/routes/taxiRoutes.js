import { Router } from 'express';
import * as controller from '../controllers/taxiController.js';
import { requireOwner } from '../middleware/ownership.js';

export const taxiRouter = Router();

taxiRouter.get('/taxi-operators', controller.listOperators);
taxiRouter.get('/taxi', controller.listOwnTaxiRequests);
taxiRouter.post('/taxi', controller.createTaxiRequest);
taxiRouter.get('/taxi/:id', controller.getTaxiRequest);
taxiRouter.post('/taxi/:id/accept', controller.acceptTaxiRequest);
taxiRouter.post('/taxi/:id/decline', controller.declineTaxiRequest);
taxiRouter.post('/taxi/:id/arrive', controller.markTaxiArrived);
taxiRouter.post('/taxi/:id/finish', controller.finishTaxiTrip);
taxiRouter.post('/taxi/:id/cancel', controller.cancelTaxiRequest);
taxiRouter.get(
  '/listings/:id/taxi',
  requireOwner('listings', 'ownerId'),
  controller.listOperatorTaxiRequests,
);
