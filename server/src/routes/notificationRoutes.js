import * as controller from '../controllers/notificationController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addNotificationRoutes(router) {
  router.get('/notifications', controller.listNotifications);
  router.get('/notifications/settings', controller.getSettings);
  router.patch('/notifications/settings', controller.updateSettings);
  router.post('/notifications/read', controller.markAllRead);
  router.post('/notifications/:id/read', controller.markRead);
  router.delete('/notifications/:id', requireOwner('notifications'), controller.deleteNotification);
}
