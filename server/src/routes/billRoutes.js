import { Router } from 'express';

export const billRouter = Router();
