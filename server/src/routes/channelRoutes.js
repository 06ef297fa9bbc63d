import { Router } from 'express';
import * as controller from '../controllers/channelController.js';

export const channelRouter = Router();

channelRouter.get('/channels', controller.listChannels);
channelRouter.get('/channels/:id', controller.getChannel);

channelRouter.get('/moderation/channels', controller.listChannels);
channelRouter.post('/moderation/channels', controller.createChannel);
channelRouter.get('/moderation/channels/:id', controller.getChannel);
channelRouter.put('/moderation/channels/:id', controller.updateChannel);
channelRouter.delete('/moderation/channels/:id', controller.deleteChannel);
