import { Router } from 'express';
import * as controller from '../controllers/placeController.js';

export const placeRouter = Router();

placeRouter.get('/cities', controller.listCities);
placeRouter.get('/geocode', controller.geocodeText);
placeRouter.get('/geocode/reverse', controller.reverseGeocode);
