import * as controller from '../controllers/meetController.js';

export function addMeetRoutes(router) {
  router.get('/meet/profile', controller.getProfile);
  router.put('/meet/profile', controller.saveProfile);
  router.delete('/meet/profile', controller.deleteProfile);
  router.get('/meet/cards', controller.listCards);
  router.put('/meet/cards/:id/block', controller.blockProfile);
  router.post('/meet/swipes', controller.recordSwipe);
  router.get('/meet/matches', controller.listMatches);
  router.delete('/meet/matches/:id', controller.deleteMatch);
}
