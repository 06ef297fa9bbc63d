import { Router } from 'express';

export const articleRouter = Router();
