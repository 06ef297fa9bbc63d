import * as controller from '../controllers/placeController.js';

export function addPlaceRoutes(router) {
  router.get('/cities', controller.listCities);
  router.get('/geocode', controller.geocodeText);
  router.get('/geocode/reverse', controller.reverseGeocode);
}
