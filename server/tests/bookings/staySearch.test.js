import { range } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { guestApi } from '../support/api.js';
import {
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

async function createConfirmedBooking() {
  const booking = await requestBooking(await createMember(), hotel);
  await owner.api.post(`/bookings/${booking.id}/confirm`).expect(200);
}

function getDates(fromDay, toDay) {
  return { from: getFutureDate(fromDay), to: getFutureDate(toDay) };
}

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
