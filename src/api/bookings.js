import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Lists the member's bookings, or with `listingId` those of an own listing.
 * @returns {Promise<Schemas['BookingPage']>}
 */
export function listBookings({ listingId, ...params }) {
  return client.get(listingId ? `/listings/${listingId}/bookings` : '/bookings', { params });
}

/** @returns {Promise<Schemas['Booking']>} */
export function getBooking(bookingId) {
  return client.get(`/bookings/${bookingId}`);
}

/** @param {Schemas['BookingInput']} booking */
export function createBooking(booking) {
  return client.post('/bookings', booking);
}

/** @param {{ bookingId: string, action: 'confirm' | 'decline' | 'cancel', input?: object }} change */
export function changeBookingStatus({ bookingId, action, input }) {
  return client.post(`/bookings/${bookingId}/${action}`, input);
}
