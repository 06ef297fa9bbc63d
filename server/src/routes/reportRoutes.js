import { Router } from 'express';
import * as controller from '../controllers/reportController.js';

export const reportRouter = Router();

reportRouter.post('/reports', controller.createReport);
