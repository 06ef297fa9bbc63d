import * as controller from '../controllers/mediaController.js';
import { receiveUpload } from '../middleware/upload.js';

export function addMediaRoutes(router) {
  router.post('/media', receiveUpload, controller.uploadMedia);
}
