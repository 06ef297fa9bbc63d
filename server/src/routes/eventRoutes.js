import { Router } from 'express';

export const eventRouter = Router();
