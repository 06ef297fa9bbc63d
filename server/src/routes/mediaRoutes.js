import { Router } from 'express';
import * as controller from '../controllers/mediaController.js';
import { receiveUpload } from '../middleware/upload.js';

export const mediaRouter = Router();

mediaRouter.post('/media', receiveUpload, controller.uploadMedia);
