import { Router } from 'express';
import * as controller from '../controllers/bannerController.js';

export const bannerRouter = Router();

bannerRouter.get('/ads/banners', controller.listBanners);
bannerRouter.post('/ads/banners/:id/views', controller.countBannerView);
bannerRouter.post('/ads/banners/:id/taps', controller.countBannerTap);

bannerRouter.get('/moderation/banners', controller.listAllBanners);
bannerRouter.post('/moderation/banners', controller.createBanner);
bannerRouter.get('/moderation/banners/:id', controller.getBanner);
bannerRouter.put('/moderation/banners/:id', controller.updateBanner);
bannerRouter.delete('/moderation/banners/:id', controller.deleteBanner);
