import * as controller from '../controllers/accountController.js';

export function addAccountRoutes(router) {
  router.get('/me', controller.getAccount);
  router.patch('/me', controller.updateAccount);
  router.post('/me/contacts', controller.addContact);
  router.put('/me/push-token', controller.setPushToken);
  router.get('/me/badges', controller.getBadges);
  router.get('/me/export', controller.exportAccount);
  router.delete('/me', controller.deleteAccount);
}
