import * as controller from '../controllers/bannerController.js';

export function addBannerRoutes(router) {
  router.get('/ads/banners', controller.listBanners);
  router.post('/ads/banners/:id/views', controller.countBannerView);
  router.post('/ads/banners/:id/taps', controller.countBannerTap);

  router.get('/moderation/banners', controller.listAllBanners);
  router.post('/moderation/banners', controller.createBanner);
  router.get('/moderation/banners/:id', controller.getBanner);
  router.put('/moderation/banners/:id', controller.updateBanner);
  router.delete('/moderation/banners/:id', controller.deleteBanner);
}
