import { Router } from 'express';
import * as controller from '../controllers/accountController.js';

export const accountRouter = Router();

accountRouter.get('/me', controller.getAccount);
accountRouter.patch('/me', controller.updateAccount);
accountRouter.post('/me/contacts', controller.addContact);
accountRouter.put('/me/push-token', controller.setPushToken);
