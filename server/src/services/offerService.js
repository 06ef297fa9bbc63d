import { BOOKABLE_CATEGORIES } from '../constants/bookings.js';
import { db } from '../db.js';
import { assertFound, ConflictError } from '../errors.js';
import { selectOpenBookings } from '../models/bookingModel.js';
import { lockListing } from '../models/listingModel.js';
import * as offerModel from '../models/offerModel.js';
import { assertSearchDates } from '../utils/bookingDates.js';
import { convertToKurus } from '../utils/money.js';
import { getVisibleListing } from './catalogService.js';
import { replacePhoto } from './editorService.js';
import { updateListing } from './listingService.js';
import { attachMedia, releaseMedia } from './mediaService.js';

// Every write here locks the listing first, as the booking transactions do.

const MAX_OFFER_COUNT = 30;

/** Lists a listing's offers. With `from` and `to`, `isAvailable` tells whether a unit is free. */
export async function listOffers({ listingId, viewer, from, to }) {
  assertSearchDates({ from, to });
  await getVisibleListing(listingId, viewer);
  const offers = await offerModel.listOffers(db, listingId);
  const availableIds =
    from && (await offerModel.listAvailableOfferIds(db, listingId, { from, to }));
  return offers.map((offer) => ({
    ...offer,
    isAvailable: !from || availableIds.includes(offer.id),
  }));
}

function convertToOfferFields({ price, photoId = null, ...fields }) {
  return { ...fields, photoId, priceKurus: convertToKurus(price) };
}

export async function refreshMinPrice(transaction, listingId) {
  const [cheapestOffer] = await offerModel.listOffers(transaction, listingId);
  await updateListing(transaction, listingId, { minPriceKurus: cheapestOffer?.priceKurus ?? null });
}

async function lockOffer(transaction, { listingId, offerId }) {
  await lockListing(transaction, listingId);
  return assertFound(await offerModel.findOffer(transaction, { listingId, offerId }));
}

export function createOffer({ userId, listingId, input }) {
  return db.transaction(async (transaction) => {
    const listing = assertFound(await lockListing(transaction, listingId));
    if (!BOOKABLE_CATEGORIES.includes(listing.category)) {
      throw new ConflictError('listingNotBookable');
    }
    if ((await offerModel.listOffers(transaction, listingId)).length >= MAX_OFFER_COUNT) {
      throw new ConflictError('tooManyOffers', { params: { limit: MAX_OFFER_COUNT } });
    }
    await attachMedia(transaction, { userId, mediaIds: [input.photoId] });
    const offerId = await offerModel.insertOffer(transaction, listing, convertToOfferFields(input));
    await refreshMinPrice(transaction, listingId);
    return offerId;
  });
}

/** @throws {ConflictError} If `input.quantity` is below the confirmed bookings of any date. */
export function updateOffer({ userId, listingId, offerId, input }) {
  return db.transaction(async (transaction) => {
    const offer = await lockOffer(transaction, { listingId, offerId });
    const bookedDates = await offerModel.listBookedDates(transaction, offerId);
    if (bookedDates.some(({ bookingCount }) => bookingCount > input.quantity)) {
      throw new ConflictError('quantityBelowBookings', { field: 'quantity' });
    }
    await replacePhoto(transaction, userId, offer, input);
    await offerModel.updateOffer(transaction, offerId, convertToOfferFields(input));
    await refreshMinPrice(transaction, listingId);
  });
}

export function deleteOffer({ listingId, offerId }) {
  return db.transaction(async (transaction) => {
    const offer = await lockOffer(transaction, { listingId, offerId });
    if (await selectOpenBookings(transaction, { offerId }).first()) {
      throw new ConflictError('offerHasBookings');
    }
    await offerModel.deleteOffer(transaction, offerId);
    await releaseMedia(transaction, [offer.photoId]);
    await refreshMinPrice(transaction, listingId);
  });
}

export async function getOfferCalendar({ listingId, offerId }) {
  const { name } = assertFound(await offerModel.findOffer(db, { listingId, offerId }));
  const bookedDates = await offerModel.listBookedDates(db, offerId);
  return {
    offerName: name,
    blockedDates: await offerModel.listBlockedDates(db, offerId),
    bookedDates: bookedDates.map(({ date }) => date),
  };
}

/** Blocking a date stops new requests and confirmations. Confirmed bookings stay. */
export function setBlockedDates({ listingId, offerId, blockedDates }) {
  return db.transaction(async (transaction) => {
    await lockOffer(transaction, { listingId, offerId });
    await offerModel.replaceBlockedDates(transaction, offerId, blockedDates);
  });
}
