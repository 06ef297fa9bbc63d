import * as controller from '../controllers/channelController.js';

export function addChannelRoutes(router) {
  router.get('/channels', controller.listChannels);
  router.get('/channels/:id', controller.getChannel);

  router.get('/moderation/channels', controller.listAllChannels);
  router.post('/moderation/channels', controller.createChannel);
  router.get('/moderation/channels/:id', controller.getChannel);
  router.put('/moderation/channels/:id', controller.updateChannel);
  router.delete('/moderation/channels/:id', controller.deleteChannel);
}
