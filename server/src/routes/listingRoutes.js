import { Router } from 'express';
import * as controller from '../controllers/listingController.js';

export const listingRouter = Router();

listingRouter.get('/listings', controller.listListings);
listingRouter.get('/listings/:id', controller.getListing);
listingRouter.get('/map', controller.listMapMarkers);
