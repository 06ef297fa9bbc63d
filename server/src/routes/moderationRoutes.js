import { Router } from 'express';
import { countQueueItems } from '../controllers/moderationQueueController.js';

export const moderationRouter = Router();

moderationRouter.get('/moderation/counts', countQueueItems);
