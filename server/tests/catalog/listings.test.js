import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { guestApi } from '../support/api.js';
import { fetchAllPages, listListingNames } from '../support/catalog.js';
import { setTime } from '../support/clock.js';
import { createListing, createListings } from '../support/factories.js';
import { createMember } from '../support/members.js';

describe('GET /listings', () => {
  it.each([
    { city: 'izmir' },
    { district: 'Fatih' },
    { category: 'hotel' },
    { subcategory: 'cafe' },
    { priceLevel: 2 },
  ])('filters by %o', async (filter) => {
    await createListings([{ name: 'Match', ...filter }, { name: 'Other' }]);

    expect(await listListingNames(filter)).toEqual(['Match']);
  });

  it.each(['pending', 'rejected', 'hidden'])('omits a %s listing', async (status) => {
    await createListing({ status });

    expect(await listListingNames()).toEqual([]);
  });

  it('weighs a rating by its count', async () => {
    await createListings([
      { name: 'One rating of 5', ratingSum: 5, ratingCount: 1 },
      { name: 'Fifty ratings of 4.6', ratingSum: 230, ratingCount: 50 },
    ]);

    expect(await listListingNames()).toEqual(['Fifty ratings of 4.6', 'One rating of 5']);
  });

  it('returns each listing once across pages', async () => {
    const listings = await createListings(range(7).map(() => ({})));

    const items = await fetchAllPages(guestApi, '/listings', { limit: 3 });

    expect(items.map((item) => item.id)).toEqual(listings.map((listing) => listing.id));
  });

  it('pages by distance from 100 m to 700 km', async () => {
    const offsets = [8, 0.001, 0.3, 0.02, 2, 0.004];
    await createListings(
      offsets.map((offset) => ({ name: String(offset), lat: 41, lng: 29 + offset })),
    );

    const items = await fetchAllPages(guestApi, '/listings', {
      sort: 'nearest',
      lat: 41,
      lng: 29,
      limit: 2,
    });

    expect(items.map((item) => Number(item.name))).toEqual([0.001, 0.004, 0.02, 0.3, 2, 8]);
  });

  it('sorts search results by distance', async () => {
    await createListings([
      { name: 'Far Fırın', lng: 29.5 },
      { name: 'Near Fırın', lng: 29.01 },
      { name: 'Kasap', lng: 29 },
    ]);

    expect(await listListingNames({ q: 'firin', sort: 'nearest', lat: 41, lng: 29 })).toEqual([
      'Near Fırın',
      'Far Fırın',
    ]);
  });
});

describe('the openNow filter', () => {
  const sundayNight = [{ day: 0, open: '19:00', close: '03:00' }];
  const saturdayNight = [{ day: 6, open: '19:00', close: '03:00' }];
  const allDay = range(7).map((day) => ({ day, open: '00:00', close: '00:00' }));
  const splitShift = [
    { day: 1, open: '08:30', close: '12:00' },
    { day: 1, open: '13:00', close: '17:00' },
  ];

  // 2027-07-04 is a Sunday.
  it.each([
    {
      title: 'Sunday 19:00–03:00',
      hours: sundayNight,
      time: '2027-07-05T02:59+03:00',
      isOpen: true,
    },
    {
      title: 'Sunday 19:00–03:00',
      hours: sundayNight,
      time: '2027-07-05T03:00+03:00',
      isOpen: false,
    },
    {
      title: 'Sunday 19:00–03:00',
      hours: sundayNight,
      time: '2027-07-04T02:00+03:00',
      isOpen: false,
    },
    {
      title: 'Saturday 19:00–03:00',
      hours: saturdayNight,
      time: '2027-07-04T02:00+03:00',
      isOpen: true,
    },
    { title: '24 hours', hours: allDay, time: '2027-07-04T00:00+03:00', isOpen: true },
    { title: 'a split shift', hours: splitShift, time: '2027-07-05T08:45+03:00', isOpen: true },
    { title: 'a split shift', hours: splitShift, time: '2027-07-05T12:30+03:00', isOpen: false },
    { title: 'a split shift', hours: splitShift, time: '2027-07-05T15:30Z', isOpen: false },
    { title: 'unknown hours', hours: null, time: '2027-07-05T12:00+03:00', isOpen: false },
  ])('with $title at $time, isOpen=$isOpen', async ({ hours, time, isOpen }) => {
    await createListing({ hours });
    setTime(time);

    expect(await listListingNames({ openNow: true })).toHaveLength(isOpen ? 1 : 0);
  });
});

describe('GET /listings/{id}', () => {
  it('translates the display name and keeps the Turkish name', async () => {
    const listing = await createListing({ name: 'Galata Kulesi', nameRu: 'Галатская башня' });

    const response = await guestApi.get(`/listings/${listing.id}`).set('Accept-Language', 'ru');

    expect(response.body).toMatchObject({ name: 'Galata Kulesi', displayName: 'Галатская башня' });
  });

  it('shows a pending listing to its owner', async () => {
    const owner = await createMember();
    const listing = await createListing({ status: 'pending', ownerId: owner.id });

    const response = await owner.api.get(`/listings/${listing.id}`);

    expect(response.body.status).toBe('pending');
  });

  it('hides a pending listing from another member', async () => {
    const [owner, member] = [await createMember(), await createMember()];
    const listing = await createListing({ status: 'pending', ownerId: owner.id });

    const response = await member.api.get(`/listings/${listing.id}`);

    expect(response.status).toBe(404);
  });
});
