import * as controller from '../controllers/authController.js';

export function addAuthRoutes(router) {
  router.post('/auth/request', controller.requestCode);
  router.post('/auth/verify', controller.verifyCode);
  router.post('/auth/sign-out', controller.signOut);
}
