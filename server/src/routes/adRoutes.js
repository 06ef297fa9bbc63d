import * as controller from '../controllers/adController.js';
import { requireOwner } from '../middleware/ownership.js';

const requireSeller = requireOwner('ads');

export function addAdRoutes(router) {
  router.get('/ads', controller.listAds);
  router.post('/ads', controller.createAd);
  router.get('/ads/:id', controller.getAd);
  router.put('/ads/:id', requireSeller, controller.reviseAd);
  router.delete('/ads/:id', requireSeller, controller.deleteAd);
  router.post('/ads/:id/sold', requireSeller, controller.markAdSold);
  router.post('/ads/:id/renew', requireSeller, controller.renewAd);
  router.get('/me/ads', controller.listOwnAds);
  router.get('/moderation/ads', controller.listPendingAds);
  router.post('/moderation/ads/:id/approve', controller.approveAd);
  router.post('/moderation/ads/:id/reject', controller.rejectAd);
}
