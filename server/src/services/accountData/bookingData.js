import * as bookingModel from '../../models/bookingModel.js';
import * as taxiModel from '../../models/taxiRequestModel.js';
import { serializeBooking, serializeTaxiRequest } from '../../serializers/bookingSerializer.js';
import { getTurkeyDate } from '../../utils/turkeyTime.js';
import { closeBooking, lockBooking, notifyBookingParty } from '../bookingStatusService.js';
import { getParty } from '../requestParties.js';
import { cancelTaxiRequest } from '../taxiStatusService.js';

export async function exportUserData(connection, userId) {
  const bookings = await bookingModel.selectBookings(connection, { userId });
  const taxiRequests = await taxiModel.selectTaxiRequests(connection, { userId });
  return {
    bookings: bookings.map((booking) => serializeBooking(booking)),
    taxiRequests: taxiRequests.map((taxiRequest) => serializeTaxiRequest(taxiRequest)),
  };
}

/** A confirmed stay that has already begun is left to complete. */
async function cancelFutureBooking(transaction, { bookingId, userId }) {
  const booking = await lockBooking(transaction, bookingId);
  const isUpcoming = booking.status === 'confirmed' && booking.startDate >= getTurkeyDate();
  if (booking.status === 'requested' || isUpcoming) {
    const closedBy = getParty(booking, userId);
    await closeBooking(transaction, booking, { status: 'cancelled', closedBy });
    await notifyBookingParty(
      transaction,
      booking,
      closedBy === 'member' ? 'owner' : 'member',
      'bookingCancelled',
    );
  }
}

/** Cancels the open requests that the user made or received, and anonymizes those they made. */
export async function deleteUserData(transaction, userId) {
  for (const condition of [{ userId }, { ownerId: userId }]) {
    for (const { id } of await bookingModel.selectOpenBookings(transaction, condition)) {
      await cancelFutureBooking(transaction, { bookingId: id, userId });
    }
    for (const { id } of await taxiModel.selectOpenTaxiRequests(transaction, condition)) {
      await cancelTaxiRequest(transaction, { requestId: id, userId });
    }
  }
  await bookingModel.anonymizeBookings(transaction, userId);
  await taxiModel.anonymizeTaxiRequests(transaction, userId);
}
