import { Router } from 'express';
import * as controller from '../controllers/favoriteController.js';

export const favoriteRouter = Router();

favoriteRouter.get('/favorites', controller.listFavoriteKeys);
favoriteRouter.get('/favorites/listings', controller.listFavoriteListings);
favoriteRouter.get('/favorites/events', controller.listFavoriteEvents);
favoriteRouter.put('/favorites/:targetType/:id', controller.addFavorite);
favoriteRouter.delete('/favorites/:targetType/:id', controller.removeFavorite);
favoriteRouter.post('/favorites/:targetType/:id/seen', controller.markFavoriteSeen);
