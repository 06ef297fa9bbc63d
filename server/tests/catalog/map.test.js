import { range, sumBy } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { guestApi } from '../support/api.js';
import { createHotel, createOffer, getFutureDate } from '../support/bookingFactories.js';
import { createListing, createListings, updateListing } from '../support/factories.js';
import { createMember } from '../support/members.js';

const CITY_VIEWPORT = { south: 40.9, west: 28.9, north: 41.1, east: 29.1 };
const STREET_VIEWPORT = { south: 40.989, west: 29.025, north: 40.991, east: 29.027 };

async function listMarkers(query) {
  const response = await guestApi.get('/map').query(query).expect(200);
  return response.body.items;
}

describe.each([
  ['city', CITY_VIEWPORT],
  ['street', STREET_VIEWPORT],
])('GET /map at %s scale', (_scale, viewport) => {
  it('groups 3,000 listings into at most 150 markers whose counts total 3,000', async () => {
    const { south, west, north, east } = viewport;
    await createListings(
      range(3000).map((index) => ({
        name: 'Büfe',
        lat: south + ((north - south) * (index % 50)) / 50,
        lng: west + ((east - west) * index) / 3000,
      })),
    );

    const markers = await listMarkers(viewport);

    expect(markers.length).toBeLessThanOrEqual(150);
    expect(sumBy(markers, 'count')).toBe(3000);
  });

  it('identifies the listing of a single pin', async () => {
    const { id, lat, lng } = await createListing({ category: 'hotel' });

    expect(await listMarkers(viewport)).toEqual([
      { count: 1, listingId: id, category: 'hotel', lat, lng },
    ]);
  });

  it.each([{ category: 'hotel' }, { q: 'erguvan' }, { subcategory: 'hostel' }, { priceLevel: 2 }])(
    'filters by %o',
    async (filter) => {
      const [hotel] = await createListings([
        { category: 'hotel', subcategory: 'hostel', name: 'Erguvan Konağı', priceLevel: 2 },
        {},
      ]);

      expect(await listMarkers({ ...viewport, ...filter })).toMatchObject([
        { listingId: hotel.id },
      ]);
    },
  );

  it('omits a match outside the viewport', async () => {
    await createListing({ name: 'Erguvan Konağı', lat: 41.3 });

    expect(await listMarkers({ ...viewport, q: 'erguvan' })).toEqual([]);
  });

  it('removes a hidden listing from its cluster', async () => {
    const [hiddenListing, visibleListing] = await createListings([{}, {}]);

    await updateListing(hiddenListing, { status: 'hidden' });

    expect(await listMarkers(viewport)).toMatchObject([{ count: 1, listingId: visibleListing.id }]);
  });
});

describe.each([
  ['few', 0],
  ['too many to scan', 600],
])('GET /map with stay filters, among hotels that are %s', (_title, otherHotelCount) => {
  const query = { ...CITY_VIEWPORT, category: 'hotel' };
  let owner;
  let hotel;

  beforeEach(async () => {
    await createListings(range(otherHotelCount).map(() => ({ category: 'hotel' })));
    owner = await createMember();
    hotel = await createHotel(owner, { offer: { capacity: 2, price: 3400 } });
  });

  it.each([{ guests: 3 }, { maxPrice: 3000 }])(
    'omits a hotel without an offer for %o',
    async (filter) => {
      expect(await listMarkers({ ...query, ...filter })).toEqual([]);
    },
  );

  it.each([
    [10, 0],
    [12, 1],
  ])('with day 11 blocked, a stay from day %i has %i markers', async (fromDay, expectedCount) => {
    await owner.api
      .put(`/listings/${hotel.id}/offers/${hotel.offerId}/calendar`)
      .send({ blockedDates: [getFutureDate(11)] });

    const markers = await listMarkers({
      ...query,
      from: getFutureDate(fromDay),
      to: getFutureDate(13),
    });

    expect(markers).toHaveLength(expectedCount);
  });

  it.each([{}, { q: 'erguvan' }])(
    'prices a pin by its cheapest matching offer with %o',
    async (search) => {
      await createOffer(hotel, { capacity: 4, price: 5000 });

      expect(await listMarkers({ ...query, ...search, guests: 3 })).toMatchObject([
        { listingId: hotel.id, minPrice: 5000 },
      ]);
    },
  );
});

describe('GET /map with a filter', () => {
  it.each([
    [2000, { listingCount: 2000, isPartial: false }],
    [2001, { listingCount: 50, isPartial: true }],
  ])('answers a viewport of %i matches with %o', async (matchCount, expected) => {
    await createListings(range(matchCount).map(() => ({ priceLevel: 2 })));

    const { body } = await guestApi.get('/map').query({ ...CITY_VIEWPORT, priceLevel: 2 });

    expect({ listingCount: sumBy(body.items, 'count'), isPartial: body.isPartial }).toEqual(
      expected,
    );
  });

  it('refuses a check-in without a check-out', async () => {
    const response = await guestApi.get('/map').query({ ...CITY_VIEWPORT, from: getFutureDate(1) });

    expect(response.status).toBe(400);
  });
});
