import { Router } from 'express';
import * as controller from '../controllers/billController.js';
import { requireOwner } from '../middleware/ownership.js';

export const billRouter = Router();

billRouter.get('/bills/providers', controller.listProviders);
billRouter.get('/bills/reminders', controller.listReminders);
billRouter.post('/bills/reminders', controller.createReminder);
billRouter.put('/bills/reminders/:id', requireOwner('billReminders'), controller.updateReminder);
billRouter.delete('/bills/reminders/:id', requireOwner('billReminders'), controller.deleteReminder);

billRouter.get('/moderation/providers', controller.listProviders);
billRouter.post('/moderation/providers', controller.createProvider);
billRouter.get('/moderation/providers/:id', controller.getProvider);
billRouter.put('/moderation/providers/:id', controller.updateProvider);
billRouter.delete('/moderation/providers/:id', controller.deleteProvider);
