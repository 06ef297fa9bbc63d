import { Router } from 'express';
import * as controller from '../controllers/authController.js';

export const authRouter = Router();

authRouter.post('/auth/request', controller.requestCode);
authRouter.post('/auth/verify', controller.verifyCode);
authRouter.post('/auth/sign-out', controller.signOut);
