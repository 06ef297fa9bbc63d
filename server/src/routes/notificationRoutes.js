import { Router } from 'express';
import * as controller from '../controllers/notificationController.js';
import { requireOwner } from '../middleware/ownership.js';

export const notificationRouter = Router();

notificationRouter.get('/notifications', controller.listNotifications);
notificationRouter.get('/notifications/settings', controller.getSettings);
notificationRouter.patch('/notifications/settings', controller.updateSettings);
notificationRouter.post('/notifications/read', controller.markAllRead);
notificationRouter.post('/notifications/:id/read', controller.markRead);
notificationRouter.delete(
  '/notifications/:id',
  requireOwner('notifications'),
  controller.deleteNotification,
);
