import { Router } from 'express';

export const ticketRouter = Router();
