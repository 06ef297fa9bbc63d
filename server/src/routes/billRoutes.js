import * as controller from '../controllers/billController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addBillRoutes(router) {
  router.get('/bills/providers', controller.listProviders);
  router.get('/bills/reminders', controller.listReminders);
  router.post('/bills/reminders', controller.createReminder);
  router.put('/bills/reminders/:id', requireOwner('billReminders'), controller.updateReminder);
  router.delete('/bills/reminders/:id', requireOwner('billReminders'), controller.deleteReminder);

  router.get('/moderation/providers', controller.listAllProviders);
  router.post('/moderation/providers', controller.createProvider);
  router.get('/moderation/providers/:id', controller.getProvider);
  router.put('/moderation/providers/:id', controller.updateProvider);
  router.delete('/moderation/providers/:id', controller.deleteProvider);
}
