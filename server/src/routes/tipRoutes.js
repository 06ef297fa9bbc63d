import * as controller from '../controllers/tipController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addTipRoutes(router) {
  router.get('/tips', controller.listTips);
  router.post('/tips', controller.createTip);
  router.delete('/tips/:id', requireOwner('tips'), controller.deleteTip);
}
