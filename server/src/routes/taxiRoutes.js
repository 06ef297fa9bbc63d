import { Router } from 'express';

export const taxiRouter = Router();
