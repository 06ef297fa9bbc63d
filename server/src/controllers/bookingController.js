import { db } from '../db.js';
import * as bookingModel from '../models/bookingModel.js';
import { serializeBooking } from '../serializers/bookingSerializer.js';
import * as bookingService from '../services/bookingService.js';
import * as statusService from '../services/bookingStatusService.js';
import { mapPage } from '../utils/paging.js';

export async function listOwnBookings({ user, query, language }, response) {
  const page = await bookingModel.listBookings(db, { userId: user.id }, query);
  response.json(mapPage(page, (row) => serializeBooking(row, language)));
}

export async function listListingBookings({ params, query, language }, response) {
  const page = await bookingModel.listBookings(db, { listingId: params.id }, query);
  response.json(mapPage(page, (row) => serializeBooking(row, language)));
}

export async function createBooking({ user, body, language }, response) {
  const booking = await bookingService.createBooking({ ...body, userId: user.id });
  response.status(201).json(serializeBooking(booking, language));
}

/** Creates a controller that applies `action` to the booking in the path and returns the result. */
function createBookingController(action) {
  return async ({ user, params, body, language }, response) => {
    const booking = await action({ ...body, bookingId: params.id, userId: user.id });
    response.json(serializeBooking(booking, language));
  };
}

export const getBooking = createBookingController(bookingService.getBooking);
export const confirmBooking = createBookingController(statusService.confirmBooking);
export const declineBooking = createBookingController(statusService.declineBooking);
export const cancelBooking = createBookingController(statusService.cancelBooking);
