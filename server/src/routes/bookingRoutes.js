import { Router } from 'express';
import * as controller from '../controllers/bookingController.js';
import { requireOwner } from '../middleware/ownership.js';

export const bookingRouter = Router();

bookingRouter.get('/bookings', controller.listOwnBookings);
bookingRouter.post('/bookings', controller.createBooking);
bookingRouter.get('/bookings/:id', controller.getBooking);
bookingRouter.post('/bookings/:id/confirm', controller.confirmBooking);
bookingRouter.post('/bookings/:id/decline', controller.declineBooking);
bookingRouter.post('/bookings/:id/cancel', controller.cancelBooking);
bookingRouter.get(
  '/listings/:id/bookings',
  requireOwner('listings', 'ownerId'),
  controller.listListingBookings,
);
