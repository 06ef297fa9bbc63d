import { Router } from 'express';
import * as controller from '../controllers/systemController.js';

export const systemRouter = Router();

systemRouter.get('/health', controller.getHealth);
systemRouter.get('/config', controller.getConfig);
