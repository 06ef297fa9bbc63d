import { beforeEach, describe, expect, it } from 'vitest';
import {
  completeEndedBookings,
  declineExpiredBookings,
} from '../../src/services/bookingStatusService.js';
import { listNotifications } from '../support/api.js';
import { createHotel, requestBooking } from '../support/bookingFactories.js';
import { fetchAllPages } from '../support/catalog.js';
import { advanceTime, setTime } from '../support/clock.js';
import { createMember } from '../support/members.js';

let owner;
let member;
let hotel;
let booking;

beforeEach(async () => {
  setTime('2027-07-01T09:00:00Z');
  [owner, member] = [await createMember(), await createMember()];
  hotel = await createHotel(owner);
  booking = await requestBooking(member, hotel, { from: '2027-07-10', to: '2027-07-13' });
});

function postAction(user, action, { id } = booking) {
  return user.api.post(`/bookings/${id}/${action}`).send(action === 'cancel' ? {} : undefined);
}

async function getBooking({ id } = booking) {
  return (await owner.api.get(`/bookings/${id}`).expect(200)).body;
}

describe('answering a booking', () => {
  it.each([
    ['confirm', 'bookingConfirmed'],
    ['decline', 'bookingDeclined'],
  ])('%s notifies the member', async (action, expectedType) => {
    await postAction(owner, action);

    expect(await listNotifications(member)).toMatchObject([
      { type: expectedType, link: `/bookings/${booking.id}` },
    ]);
  });

  it('shows the member’s contact only after confirmation', async () => {
    expect((await getBooking()).memberContact).toBeNull();

    await postAction(owner, 'confirm');

    expect((await getBooking()).memberContact.email).toBe(member.email);
  });

  it('confirms one of two simultaneous confirmations of the last room', async () => {
    const competingBooking = await requestBooking(await createMember(), hotel);

    const responses = await Promise.all([
      postAction(owner, 'confirm'),
      postAction(owner, 'confirm', competingBooking),
    ]);

    expect(responses.map(({ body }) => body.status ?? body.error.code).sort()).toEqual([
      'confirmed',
      'offerFullyBooked',
    ]);
  });

  it('refuses to confirm a cancelled booking', async () => {
    await postAction(member, 'cancel');

    expect((await postAction(owner, 'confirm')).body.error.code).toBe('statusChanged');
  });

  it('refuses the member’s own confirmation', async () => {
    expect((await postAction(member, 'confirm')).status).toBe(403);
  });

  it('pages the owner’s requests before confirmed bookings', async () => {
    await postAction(owner, 'confirm');
    await requestBooking(member, hotel, { from: '2027-08-01', to: '2027-08-02' });

    const bookings = await fetchAllPages(owner.api, `/listings/${hotel.id}/bookings`, {
      period: 'current',
      limit: 1,
    });

    expect(bookings.map(({ status }) => status)).toEqual(['requested', 'confirmed']);
  });
});

describe('another member', () => {
  it.each(['confirm', 'decline', 'cancel'])('cannot %s the booking', async (action) => {
    expect((await postAction(await createMember(), action)).status).toBe(404);
  });

  it('cannot read the booking', async () => {
    const { api } = await createMember();

    expect((await api.get(`/bookings/${booking.id}`)).status).toBe(404);
    expect((await api.get(`/listings/${hotel.id}/bookings`)).status).toBe(404);
    expect((await api.get('/bookings')).body.items).toEqual([]);
  });
});

describe('cancelling a confirmed booking', () => {
  beforeEach(async () => {
    await postAction(owner, 'confirm').expect(200);
  });

  it('is possible until the end of the check-in day', async () => {
    setTime('2027-07-10T20:59:00Z');

    expect((await postAction(member, 'cancel')).body.status).toBe('cancelled');
  });

  it('is refused after the check-in day', async () => {
    setTime('2027-07-10T21:00:00Z');

    expect((await postAction(member, 'cancel')).body.error.code).toBe('bookingAlreadyStarted');
  });

  it('notifies the owner', async () => {
    await postAction(member, 'cancel');

    expect((await listNotifications(owner))[0].type).toBe('bookingCancelled');
  });

  it('frees the room', async () => {
    await postAction(member, 'cancel');
    const nextBooking = await requestBooking(member, hotel);

    expect((await postAction(owner, 'confirm', nextBooking)).body.status).toBe('confirmed');
  });

  it('needs a reason from the owner', async () => {
    expect((await postAction(owner, 'cancel')).body.error.code).toBe('cancellationReasonRequired');
  });

  it('tells the member the owner’s reason', async () => {
    await postAction(owner, 'cancel').send({ reason: 'A pipe burst.' });

    expect((await listNotifications(member))[0].body).toBe(
      'Erguvan Konağı cancelled 10.07.2027 – 13.07.2027: A pipe burst.',
    );
  });
});

describe('booking deadlines', () => {
  it.each([
    [47, 'requested'],
    [48, 'declined'],
  ])('after %i hours, the request is %s', async (hours, expectedStatus) => {
    advanceTime(hours, 'hour');

    await declineExpiredBookings();

    expect((await getBooking()).status).toBe(expectedStatus);
  });

  it('notifies the member once when two processes run the job', async () => {
    advanceTime(48, 'hour');

    await Promise.all([declineExpiredBookings(), declineExpiredBookings()]);

    expect(await listNotifications(member)).toMatchObject([{ type: 'bookingExpired' }]);
  });

  it('ends with the check-in day if that is sooner', async () => {
    const sameDayBooking = await requestBooking(await createMember(), hotel, {
      from: '2027-07-01',
      to: '2027-07-02',
    });

    expect((await getBooking(sameDayBooking)).expiresAt).toBe('2027-07-01T21:00:00.000Z');
  });

  it('refuses a confirmation after the deadline, before the job has run', async () => {
    advanceTime(48, 'hour');

    expect((await postAction(owner, 'confirm')).body.error.code).toBe('requestExpired');
  });

  it.each([
    ['2027-07-13T20:59:00Z', 'confirmed'],
    ['2027-07-13T21:00:00Z', 'completed'],
  ])('at %s, a confirmed booking is %s', async (instant, expectedStatus) => {
    await postAction(owner, 'confirm');
    setTime(instant);

    await completeEndedBookings();

    expect((await getBooking()).status).toBe(expectedStatus);
  });

  it('marks a tip once the booking is completed', async () => {
    const tip = { listingId: hotel.id, text: 'Ask for the top floor.' };
    await postAction(owner, 'confirm');
    expect((await member.api.post('/tips').send(tip)).body.isFromBooking).toBe(false);

    setTime('2027-07-14T09:00:00Z');
    await completeEndedBookings();

    expect((await member.api.post('/tips').send(tip)).body.isFromBooking).toBe(true);
  });
});
