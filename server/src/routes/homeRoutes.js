import { Router } from 'express';
import * as controller from '../controllers/homeController.js';

export const homeRouter = Router();

homeRouter.get('/home', controller.getHome);
