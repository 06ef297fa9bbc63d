import { Router } from 'express';

export const meetRouter = Router();
