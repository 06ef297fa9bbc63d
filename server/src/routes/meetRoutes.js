import { Router } from 'express';
import * as controller from '../controllers/meetController.js';

export const meetRouter = Router();

meetRouter.get('/meet/profile', controller.getProfile);
meetRouter.put('/meet/profile', controller.saveProfile);
meetRouter.delete('/meet/profile', controller.deleteProfile);
meetRouter.get('/meet/cards', controller.listCards);
meetRouter.put('/meet/cards/:id/block', controller.blockProfile);
meetRouter.post('/meet/swipes', controller.recordSwipe);
meetRouter.get('/meet/matches', controller.listMatches);
meetRouter.delete('/meet/matches/:id', controller.deleteMatch);
