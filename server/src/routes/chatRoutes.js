import { Router } from 'express';
import * as controller from '../controllers/chatController.js';

export const chatRouter = Router();

chatRouter.get('/conversations', controller.listConversations);
chatRouter.post('/conversations', controller.openConversation);
chatRouter.get('/conversations/:id', controller.getConversation);
chatRouter.post('/conversations/:id/read', controller.markConversationRead);
chatRouter.get('/conversations/:id/messages', controller.listMessages);
chatRouter.post('/conversations/:id/messages', controller.sendMessage);
chatRouter.get('/conversations/:id/location-shares', controller.listLocationShares);
chatRouter.post('/conversations/:id/location-shares', controller.startLocationShare);
chatRouter.put('/location-shares/:id/position', controller.updatePosition);
chatRouter.delete('/location-shares/:id', controller.stopLocationShare);
