import { Router } from 'express';
import * as controller from '../controllers/tipController.js';
import { requireOwner } from '../middleware/ownership.js';

export const tipRouter = Router();

tipRouter.get('/tips', controller.listTips);
tipRouter.post('/tips', controller.createTip);
tipRouter.delete('/tips/:id', requireOwner('tips'), controller.deleteTip);
