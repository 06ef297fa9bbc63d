import { Router } from 'express';

export const channelRouter = Router();
