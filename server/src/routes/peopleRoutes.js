import { Router } from 'express';

export const peopleRouter = Router();
