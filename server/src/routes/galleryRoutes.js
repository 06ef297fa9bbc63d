import * as controller from '../controllers/galleryController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addGalleryRoutes(router) {
  router.get('/gallery', controller.listPhotos);
  router.post('/gallery', controller.submitPhoto);
  router.get('/gallery/:id', controller.getPhoto);
  router.delete('/gallery/:id', requireOwner('galleryPhotos'), controller.deletePhoto);
  router.get('/me/gallery', controller.listOwnPhotos);
  router.get('/moderation/gallery', controller.listPendingPhotos);
  router.post('/moderation/gallery/:id/approve', controller.approvePhoto);
  router.post('/moderation/gallery/:id/reject', controller.rejectPhoto);
}
