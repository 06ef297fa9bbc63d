import { beforeEach, describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import * as bookingData from '../../src/services/accountData/bookingData.js';
import * as businessData from '../../src/services/accountData/businessData.js';
import { completeEndedBookings } from '../../src/services/bookingStatusService.js';
import { listNotifications } from '../support/api.js';
import {
  createHotel,
  createOffer,
  createTaxiOperator,
  getFutureDate,
  requestBooking,
  requestTaxi,
} from '../support/bookingFactories.js';
import { listListingNames } from '../support/catalog.js';
import { createPhoto } from '../support/factories.js';
import { createMember } from '../support/members.js';

let owner;
let member;
let hotel;
let operator;

beforeEach(async () => {
  [owner, member] = [await createMember(), await createMember()];
  [hotel, operator] = [await createHotel(owner), await createTaxiOperator(owner)];
});

describe('account data', () => {
  beforeEach(async () => {
    await requestBooking(member, hotel, { note: 'We land late.' });
    await requestTaxi(member, operator);
  });

  it('cancels and anonymizes the requests of a deleted member', async () => {
    await db.transaction((transaction) => bookingData.deleteUserData(transaction, member.id));

    expect((await owner.api.get(`/listings/${hotel.id}/bookings`)).body.items).toMatchObject([
      { status: 'cancelled', member: null, note: '' },
    ]);
    expect((await owner.api.get(`/listings/${operator.id}/taxi`)).body.items).toMatchObject([
      { status: 'cancelled', member: null, pickup: null },
    ]);
  });

  it('tells the member when a deleted owner’s requests are cancelled', async () => {
    await db.transaction((transaction) => bookingData.deleteUserData(transaction, owner.id));

    expect(await listNotifications(member)).toMatchObject([
      { type: 'taxiCancelled' },
      { type: 'bookingCancelled' },
    ]);
  });

  it('hides the listings of a deleted owner and deletes their photos', async () => {
    await createOffer(hotel, { photoId: (await createPhoto(owner)).id });

    await db.transaction((transaction) => businessData.deleteUserData(transaction, owner.id));

    expect(await listListingNames()).toEqual([]);
    expect(await db('media')).toEqual([]);
  });

  it('exports the requests that a member made, not those that an owner received', async () => {
    expect((await bookingData.exportUserData(db, member.id)).bookings).toMatchObject([
      { note: 'We land late.' },
    ]);
    expect(await bookingData.exportUserData(db, owner.id)).toEqual({
      bookings: [],
      taxiRequests: [],
    });
  });

  it('exports an owner’s listings with their offers', async () => {
    const { listings } = await businessData.exportUserData(db, owner.id);

    expect(listings).toMatchObject([{ offers: [{ name: 'Sea-view double' }] }, { offers: [] }]);
  });

  it('lets the started stay of a deleted member complete', async () => {
    await db('bookings').update({
      status: 'confirmed',
      startDate: getFutureDate(-3),
      endDate: getFutureDate(-1),
    });
    await db.transaction((transaction) => bookingData.deleteUserData(transaction, member.id));

    await completeEndedBookings();

    expect(await db('bookings')).toMatchObject([{ status: 'completed', userId: null }]);
  });
});
