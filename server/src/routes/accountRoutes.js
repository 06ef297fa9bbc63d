import { Router } from 'express';
import * as controller from '../controllers/accountController.js';

export const accountRouter = Router();

accountRouter.get('/me', controller.getAccount);
accountRouter.patch('/me', controller.updateAccount);
accountRouter.post('/me/contacts', controller.addContact);
accountRouter.put('/me/push-token', controller.setPushToken);
accountRouter.get('/me/badges', controller.getBadges);
accountRouter.get('/me/export', controller.exportAccount);
accountRouter.delete('/me', controller.deleteAccount);
