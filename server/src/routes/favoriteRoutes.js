import * as controller from '../controllers/favoriteController.js';

export function addFavoriteRoutes(router) {
  router.get('/favorites', controller.listFavoriteKeys);
  router.get('/favorites/listings', controller.listFavoriteListings);
  router.get('/favorites/events', controller.listFavoriteEvents);
  router.put('/favorites/:targetType/:id', controller.addFavorite);
  router.delete('/favorites/:targetType/:id', controller.removeFavorite);
  router.post('/favorites/:targetType/:id/seen', controller.markFavoriteSeen);
}
