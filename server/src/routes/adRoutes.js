import { Router } from 'express';

export const adRouter = Router();
