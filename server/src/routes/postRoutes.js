import { Router } from 'express';

export const postRouter = Router();
