import { min } from 'lodash-es';
import { BOOKABLE_CATEGORIES } from '../constants/bookings.js';
import { db } from '../db.js';
import { ConflictError, NotFoundError, ValidationError } from '../errors.js';
import * as bookingModel from '../models/bookingModel.js';
import { lockListing } from '../models/listingModel.js';
import { listAvailableOfferIds, listOffers } from '../models/offerModel.js';
import { assertBookingDates } from '../utils/bookingDates.js';
import { isInTurkey } from '../utils/geo.js';
import { addDays, addToNow, countDaysBetween, getTurkeyDayStart } from '../utils/turkeyTime.js';
import { notifyBookingParty } from './bookingStatusService.js';
import { assertCanRequest, assertParty } from './requestParties.js';

const ANSWER_TIMEOUT_HOURS = 48;

function assertBookable(listing, pickup) {
  if (listing?.status !== 'approved') {
    throw new NotFoundError();
  }
  if (!listing.ownerId || !BOOKABLE_CATEGORIES.includes(listing.category)) {
    throw new ConflictError('listingNotBookable');
  }
  if (listing.category === 'rental' && !(pickup && isInTurkey(pickup))) {
    throw new ValidationError('pickupRequired', { field: 'pickup' });
  }
}

/**
 * Returns the offer `offerId`, or without it the cheapest offer that fits. A listing with no
 * offers takes requests without a price, and the result is undefined.
 */
async function chooseOffer(transaction, { listingId, offerId, from, to, guests }) {
  const offers = await listOffers(transaction, listingId);
  if (offers.length === 0 && !offerId) {
    return undefined;
  }
  const candidates = offerId ? offers.filter(({ id }) => id === offerId) : offers;
  if (candidates.length === 0) {
    throw new NotFoundError();
  }
  const fittingOffers = candidates.filter(({ capacity }) => capacity >= guests);
  if (fittingOffers.length === 0) {
    throw new ValidationError('tooManyGuests', { field: 'guests' });
  }
  const availableIds = await listAvailableOfferIds(transaction, listingId, { from, to });
  const offer = fittingOffers.find(({ id }) => availableIds.includes(id));
  if (!offer) {
    throw new ConflictError('offerUnavailable');
  }
  return offer;
}

/** Copies the offer's name and price, so that a later edit of the offer does not change them. */
function snapshotOffer(offer, { from, to }) {
  return {
    offerId: offer.id,
    offerName: offer.name,
    unitPriceKurus: offer.priceKurus,
    totalKurus: offer.priceKurus * countDaysBetween(from, to),
  };
}

/** The owner has ANSWER_TIMEOUT_HOURS, or until the end of `startDate` if that is sooner. */
function getAnswerDeadline(startDate) {
  return min([addToNow(ANSWER_TIMEOUT_HOURS, 'hour'), getTurkeyDayStart(addDays(startDate, 1))]);
}

/** @param {object} input A BookingInput with the member's `userId`. */
export function createBooking(input) {
  const { userId, listingId, from, to, guests, note = '', pickup, clientKey } = input;
  return db.transaction(async (transaction) => {
    const listing = await lockListing(transaction, listingId);
    const firstResult =
      clientKey && (await bookingModel.findBookingByClientKey(transaction, input));
    if (firstResult) {
      return firstResult;
    }
    assertBookable(listing, pickup);
    await assertCanRequest(transaction, listing, userId);
    assertBookingDates(input);
    if (await bookingModel.hasUnansweredBooking(transaction, input)) {
      throw new ConflictError('bookingAlreadyRequested');
    }
    const offer = await chooseOffer(transaction, input);
    const bookingId = await bookingModel.insertBooking(transaction, {
      ...(offer && snapshotOffer(offer, input)),
      kind: listing.category,
      listingId,
      userId,
      startDate: from,
      endDate: to,
      guestCount: guests,
      note,
      pickup: listing.category === 'rental' ? pickup : null,
      clientKey,
      expiresAt: getAnswerDeadline(from),
    });
    const booking = await bookingModel.findBooking(transaction, bookingId);
    await notifyBookingParty(transaction, booking, 'owner', 'bookingRequested');
    return booking;
  });
}

export async function getBooking({ bookingId, userId }) {
  return assertParty(await bookingModel.findBooking(db, bookingId), userId);
}
