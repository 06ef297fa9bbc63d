import { Router } from 'express';
import * as controller from '../controllers/galleryController.js';
import { requireOwner } from '../middleware/ownership.js';

export const galleryRouter = Router();

galleryRouter.get('/gallery', controller.listPhotos);
galleryRouter.post('/gallery', controller.submitPhoto);
galleryRouter.get('/gallery/:id', controller.getPhoto);
galleryRouter.delete('/gallery/:id', requireOwner('galleryPhotos'), controller.deletePhoto);
galleryRouter.get('/me/gallery', controller.listOwnPhotos);
galleryRouter.get('/moderation/gallery', controller.listPendingPhotos);
galleryRouter.post('/moderation/gallery/:id/approve', controller.approvePhoto);
galleryRouter.post('/moderation/gallery/:id/reject', controller.rejectPhoto);
