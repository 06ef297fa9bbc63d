import { createBooking } from '../../src/services/bookingService.js';
import * as offerService from '../../src/services/offerService.js';
import { createTaxiRequest } from '../../src/services/taxiService.js';
import { addDays, getTurkeyDate } from '../../src/utils/turkeyTime.js';
import { createListing } from './factories.js';

// The end-to-end tests also use these factories, so this module does not import vitest.

export const GALATA = { lat: 41.0256, lng: 28.9742, text: 'Galata Tower, Beyoğlu' };
const KUZGUNCUK = { lat: 41.0355, lng: 29.0312, text: 'Kuzguncuk, Üsküdar' };

export function getFutureDate(dayCount) {
  return addDays(getTurkeyDate(), dayCount);
}

export function buildListingInput(fields) {
  return {
    category: 'restaurant',
    name: 'Köz Ocakbaşı',
    city: 'istanbul',
    district: 'Beyoğlu',
    address: 'Bekar Sk. No: 22',
    lat: 41.0357,
    lng: 28.9819,
    phone: '0850 000 11 22',
    ...fields,
  };
}

export function buildOfferInput(fields) {
  return { name: 'Sea-view double', capacity: 2, quantity: 1, price: 3400, ...fields };
}

export function createOffer(listing, fields) {
  return offerService.createOffer({
    userId: listing.ownerId,
    listingId: listing.id,
    input: buildOfferInput(fields),
  });
}

/** Creates an approved hotel with one offer, and returns the listing with its `offerId`. */
export async function createHotel(owner, { offer, ...fields } = {}) {
  const listing = await createListing({
    ownerId: owner.id,
    category: 'hotel',
    name: 'Erguvan Konağı',
    phone: '+908500001122',
    ...fields,
  });
  return { ...listing, offerId: await createOffer(listing, offer) };
}

export function buildBookingInput(hotel, fields) {
  return {
    listingId: hotel.id,
    offerId: hotel.offerId,
    from: getFutureDate(10),
    to: getFutureDate(13),
    guests: 2,
    ...fields,
  };
}

export function requestBooking(member, hotel, fields) {
  return createBooking({ ...buildBookingInput(hotel, fields), userId: member.id });
}

export function createTaxiOperator(owner, fields) {
  return createListing({
    ownerId: owner.id,
    category: 'taxi',
    name: 'Meydan Taksi',
    phone: '+908500001123',
    isOnDuty: true,
    ...fields,
  });
}

export function buildTaxiInput(operator, fields) {
  return { operatorListingId: operator.id, pickup: GALATA, dropoff: KUZGUNCUK, ...fields };
}

export function requestTaxi(member, operator, fields) {
  return createTaxiRequest({ ...buildTaxiInput(operator, fields), userId: member.id });
}
