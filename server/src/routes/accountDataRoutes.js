import { Router } from 'express';

export const accountDataRouter = Router();
