import { Router } from 'express';
import * as controller from '../controllers/adController.js';
import { requireOwner } from '../middleware/ownership.js';

const requireSeller = requireOwner('ads');

export const adRouter = Router();

adRouter.get('/ads', controller.listAds);
adRouter.post('/ads', controller.createAd);
adRouter.get('/ads/:id', controller.getAd);
adRouter.put('/ads/:id', requireSeller, controller.reviseAd);
adRouter.delete('/ads/:id', requireSeller, controller.deleteAd);
adRouter.post('/ads/:id/sold', requireSeller, controller.markAdSold);
adRouter.post('/ads/:id/renew', requireSeller, controller.renewAd);
adRouter.get('/me/ads', controller.listOwnAds);
adRouter.get('/moderation/ads', controller.listPendingAds);
adRouter.post('/moderation/ads/:id/approve', controller.approveAd);
adRouter.post('/moderation/ads/:id/reject', controller.rejectAd);
