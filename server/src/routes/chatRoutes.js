import * as controller from '../controllers/chatController.js';

export function addChatRoutes(router) {
  router.get('/conversations', controller.listConversations);
  router.post('/conversations', controller.openConversation);
  router.get('/conversations/:id', controller.getConversation);
  router.post('/conversations/:id/read', controller.markConversationRead);
  router.get('/conversations/:id/messages', controller.listMessages);
  router.post('/conversations/:id/messages', controller.sendMessage);
  router.get('/conversations/:id/location-shares', controller.listLocationShares);
  router.post('/conversations/:id/location-shares', controller.startLocationShare);
  router.put('/location-shares/:id/position', controller.updatePosition);
  router.delete('/location-shares/:id', controller.stopLocationShare);
}
