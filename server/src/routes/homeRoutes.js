import * as controller from '../controllers/homeController.js';

export function addHomeRoutes(router) {
  router.get('/home', controller.getHome);
}
