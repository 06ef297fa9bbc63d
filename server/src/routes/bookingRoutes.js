import * as controller from '../controllers/bookingController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addBookingRoutes(router) {
  router.get('/bookings', controller.listOwnBookings);
  router.post('/bookings', controller.createBooking);
  router.get('/bookings/:id', controller.getBooking);
  router.post('/bookings/:id/confirm', controller.confirmBooking);
  router.post('/bookings/:id/decline', controller.declineBooking);
  router.post('/bookings/:id/cancel', controller.cancelBooking);
  router.get(
    '/listings/:id/bookings',
    requireOwner('listings', 'ownerId'),
    controller.listListingBookings,
  );
}
