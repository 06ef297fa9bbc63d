import { range } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { guestApi } from '../support/api.js';
import {
  buildOfferInput,
  createHotel,
  createOffer,
  getFutureDate,
  requestBooking,
} from '../support/bookingFactories.js';
import { fetchAllPages, listListingNames } from '../support/catalog.js';
import { createListing } from '../support/factories.js';
import { createMember } from '../support/members.js';

let owner;
let hotel;
let offerPath;

beforeEach(async () => {
  owner = await createMember();
  hotel = await createHotel(owner);
  offerPath = `/listings/${hotel.id}/offers/${hotel.offerId}`;
});

async function getMinPrice() {
  return (await guestApi.get(`/listings/${hotel.id}`)).body.minPrice;
}

async function createConfirmedBooking() {
  const booking = await requestBooking(await createMember(), hotel);
  await owner.api.post(`/bookings/${booking.id}/confirm`).expect(200);
}

function getDates(fromDay, toDay) {
  return { from: getFutureDate(fromDay), to: getFutureDate(toDay) };
}

describe('offers', () => {
  it('sets the listing’s price to that of the cheapest offer', async () => {
    await owner.api.post(`/listings/${hotel.id}/offers`).send(buildOfferInput({ price: 1250.5 }));

    expect(await getMinPrice()).toBe(1250.5);
  });

  it('updates the listing’s price with the offer', async () => {
    await owner.api.put(offerPath).send(buildOfferInput({ price: 45.9 }));

    expect(await getMinPrice()).toBe(45.9);
  });

  it('clears the listing’s price with the last offer', async () => {
    await owner.api.delete(offerPath);

    expect(await getMinPrice()).toBeNull();
  });

  it('refuses to delete an offer with an open booking', async () => {
    await requestBooking(await createMember(), hotel);

    expect((await owner.api.delete(offerPath)).body.error.code).toBe('offerHasBookings');
  });

  it('refuses a quantity below the confirmed bookings', async () => {
    await owner.api.put(offerPath).send(buildOfferInput({ quantity: 2 }));
    await createConfirmedBooking();
    await createConfirmedBooking();

    const response = await owner.api.put(offerPath).send(buildOfferInput({ quantity: 1 }));

    expect(response.body.error.code).toBe('quantityBelowBookings');
  });

  it('refuses another listing’s offer under an own listing’s path', async () => {
    const otherOwner = await createMember();
    const otherHotel = await createHotel(otherOwner);

    const response = await otherOwner.api.delete(
      `/listings/${otherHotel.id}/offers/${hotel.offerId}`,
    );

    expect(response.status).toBe(404);
  });

  it('lists the blocked and the booked dates', async () => {
    await createConfirmedBooking();
    await owner.api.put(`${offerPath}/calendar`).send({ blockedDates: [getFutureDate(20)] });

    expect((await owner.api.get(`${offerPath}/calendar`)).body).toMatchObject({
      blockedDates: [getFutureDate(20)],
      bookedDates: [10, 11, 12].map(getFutureDate),
    });
  });

  it('marks a fully booked offer as unavailable', async () => {
    await createConfirmedBooking();

    const response = await guestApi.get(`/listings/${hotel.id}/offers`).query(getDates(12, 14));

    expect(response.body.items).toMatchObject([{ isAvailable: false }]);
  });
});

describe('hotel search', () => {
  it.each([
    [12, 14, 0],
    [13, 15, 1],
    [8, 10, 1],
  ])(
    'with days 10 to 13 booked, days %i to %i find %i hotels',
    async (fromDay, toDay, expectedCount) => {
      await createConfirmedBooking();

      expect(
        await listListingNames({ category: 'hotel', ...getDates(fromDay, toDay) }),
      ).toHaveLength(expectedCount);
    },
  );

  it.each([{}, { q: 'erguvan' }, { sort: 'price' }, { sort: 'nearest', lat: 41, lng: 29 }])(
    'leaves out a blocked date with %o',
    async (parameters) => {
      await owner.api.put(`${offerPath}/calendar`).send({ blockedDates: [getFutureDate(11)] });

      expect(await listListingNames({ ...parameters, ...getDates(10, 13) })).toEqual([]);
      expect(await listListingNames({ ...parameters, ...getDates(12, 13) })).toEqual([hotel.name]);
    },
  );

  it('shows the price of the cheapest offer that fits the guests', async () => {
    await createOffer(hotel, { capacity: 4, price: 5000 });

    expect((await guestApi.get('/listings?guests=3')).body.items).toMatchObject([
      { minPrice: 5000 },
    ]);
  });

  it('requires one offer to match both the guests and the price', async () => {
    await createOffer(hotel, { capacity: 4, price: 5000 });

    expect(await listListingNames({ guests: 3, maxPrice: 4000 })).toEqual([]);
  });

  it('pages by price, with listings that have no offers last', async () => {
    await createListing({ category: 'hotel', name: 'First unpriced' });
    await createListing({ category: 'hotel', name: 'Second unpriced' });
    await createHotel(owner, { name: 'Martı Hostel', offer: { price: 600 } });

    const listings = await fetchAllPages(guestApi, '/listings', {
      category: 'hotel',
      sort: 'price',
      limit: 1,
    });

    expect(listings.map(({ name }) => name)).toEqual([
      'Martı Hostel',
      hotel.name,
      'First unpriced',
      'Second unpriced',
    ]);
  });

  it('sorts by the price of the matching offers', async () => {
    const hostel = await createHotel(owner, {
      name: 'Martı Hostel',
      offer: { capacity: 1, price: 600 },
    });
    await createOffer(hostel, { price: 4000 });

    expect(await listListingNames({ sort: 'price', guests: 2 })).toEqual([
      hotel.name,
      'Martı Hostel',
    ]);
  });

  it('lists a hotel once if two of its offers have the same price', async () => {
    await createOffer(hotel);

    expect(await listListingNames({ sort: 'price', q: 'erguvan' })).toEqual([hotel.name]);
  });

  it('combines the price order with Open now', async () => {
    const hours = range(7).map((day) => ({ day, open: '00:00', close: '00:00' }));
    await createHotel(owner, { name: 'Martı Hostel', hours });

    expect(await listListingNames({ sort: 'price', openNow: true })).toEqual(['Martı Hostel']);
  });

  it('refuses a check-in without a check-out', async () => {
    expect((await guestApi.get('/listings').query({ from: getFutureDate(1) })).status).toBe(400);
  });
});
