import * as controller from '../controllers/systemController.js';

export function addSystemRoutes(router) {
  router.get('/health', controller.getHealth);
  router.get('/config', controller.getConfig);
}
