import { range } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, listNotifications } from '../support/api.js';
import {
  buildBookingInput,
  buildOfferInput,
  createHotel,
  createOffer,
  GALATA,
} from '../support/bookingFactories.js';
import { setTime } from '../support/clock.js';
import { createBlock, createListing } from '../support/factories.js';
import { createMember } from '../support/members.js';

let owner;
let member;
let hotel;

beforeEach(async () => {
  [owner, member] = [await createMember(), await createMember()];
  hotel = await createHotel(owner);
});

function postBooking(fields, listing = hotel) {
  return member.api.post('/bookings').send(buildBookingInput(listing, fields));
}

describe('booking dates', () => {
  beforeEach(() => setTime('2027-07-01T09:00:00Z'));

  it('keeps 10–13 July as three nights in any server time zone', async () => {
    const response = await postBooking({ from: '2027-07-10', to: '2027-07-13' });

    expect(response.body).toMatchObject({
      status: 'requested',
      from: '2027-07-10',
      to: '2027-07-13',
      total: 3 * 3400,
    });
  });

  it('accepts 30 nights from today', async () => {
    expect((await postBooking({ from: '2027-07-01', to: '2027-07-31' })).status).toBe(201);
  });

  it.each([
    ['2027-06-30', '2027-07-02', 'startDateInPast'],
    ['2027-07-10', '2027-07-10', 'endDateNotAfterStart'],
    ['2027-07-10', '2027-07-09', 'endDateNotAfterStart'],
    ['2027-07-01', '2027-08-01', 'stayTooLong'],
    ['2027-09-31', '2027-10-02', 'invalidRequest'],
  ])('refuses %s to %s with %s', async (from, to, expectedCode) => {
    expect((await postBooking({ from, to })).body.error.code).toBe(expectedCode);
  });

  it('refuses 10 July at 22:00 UTC, when it is 11 July in Turkey', async () => {
    setTime('2027-07-10T22:00:00Z');

    const response = await postBooking({ from: '2027-07-10', to: '2027-07-13' });

    expect(response.body.error.code).toBe('startDateInPast');
  });
});

describe('booking requests', () => {
  it.each([
    [0, 'invalidRequest'],
    [3, 'tooManyGuests'],
    [11, 'invalidRequest'],
  ])('refuses %i guests in a double room with %s', async (guests, expectedCode) => {
    expect((await postBooking({ guests })).body.error.code).toBe(expectedCode);
  });

  it('creates one booking from 20 simultaneous requests', async () => {
    const responses = await Promise.all(range(20).map(() => postBooking()));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
    expect((await member.api.get('/bookings')).body.items).toHaveLength(1);
  });

  it('answers a retry with the first booking and notifies once', async () => {
    const [first, retry] = await Promise.all(
      range(2).map(() => postBooking({ clientKey: 'booking-key' })),
    );

    expect(retry.body.id).toBe(first.body.id);
    expect(await listNotifications(owner)).toMatchObject([{ type: 'bookingRequested' }]);
  });

  it('tells the owner’s socket to refetch', async () => {
    const resources = [];
    (await connectSocket(owner)).on('resource:changed', ({ resource }) => resources.push(resource));

    await postBooking();

    await expect.poll(() => resources).toContain('bookings');
  });

  it('counts the request on the owner’s listing', async () => {
    await postBooking();

    expect((await owner.api.get(`/me/listings/${hotel.id}`)).body.requestCount).toBe(1);
  });

  it('computes an exact total', async () => {
    const offerId = await createOffer(hotel, { price: 45.9 });

    expect((await postBooking({ offerId })).body.total).toBe(137.7);
  });

  it('keeps the offer and total when the offer changes', async () => {
    const { body: booking } = await postBooking();

    await owner.api
      .put(`/listings/${hotel.id}/offers/${hotel.offerId}`)
      .send(buildOfferInput({ name: 'Suite', price: 9000 }));

    expect((await member.api.get(`/bookings/${booking.id}`)).body).toMatchObject({
      offerName: 'Sea-view double',
      total: 10200,
    });
  });

  it('takes the cheapest fitting offer if none is named', async () => {
    await createOffer(hotel, { name: 'Single', capacity: 1, price: 1000 });

    expect((await postBooking({ offerId: undefined })).body.offerName).toBe('Sea-view double');
  });

  it('has no total at a listing without offers', async () => {
    const listing = await createListing({ category: 'hotel', ownerId: owner.id });

    expect((await postBooking({}, listing)).body).toMatchObject({
      status: 'requested',
      total: null,
    });
  });

  it('refuses a listing with no owner', async () => {
    const listing = await createListing({ category: 'hotel' });

    expect((await postBooking({}, listing)).body.error.code).toBe('listingNotBookable');
  });

  it('refuses a pending listing', async () => {
    expect((await postBooking({}, await createHotel(owner, { status: 'pending' }))).status).toBe(
      404,
    );
  });

  it('refuses the member’s own listing', async () => {
    expect((await postBooking({}, await createHotel(member))).body.error.code).toBe(
      'ownListingRequest',
    );
  });

  it('refuses a listing whose owner is suspended', async () => {
    const listing = await createHotel(await createMember({ suspendedAt: new Date() }));

    expect((await postBooking({}, listing)).body.error.code).toBe('listingNotBookable');
  });

  it('refuses a member whom the owner has blocked', async () => {
    await createBlock(owner, member);

    expect((await postBooking()).body.error.code).toBe('listingNotBookable');
  });
});

describe('rentals', () => {
  it('stores the pickup point', async () => {
    const rental = await createHotel(owner, { category: 'rental' });

    expect((await postBooking({ pickup: GALATA }, rental)).body).toMatchObject({
      kind: 'rental',
      pickup: GALATA,
    });
  });

  it('requires a pickup point', async () => {
    const rental = await createHotel(owner, { category: 'rental' });

    expect((await postBooking({}, rental)).body.error.code).toBe('pickupRequired');
  });
});
