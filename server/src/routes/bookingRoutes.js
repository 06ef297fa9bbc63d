import { Router } from 'express';

export const bookingRouter = Router();
