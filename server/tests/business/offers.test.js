import { beforeEach, describe, expect, it } from 'vitest';
import { guestApi } from '../support/api.js';
import {
  buildOfferInput,
  createHotel,
  getFutureDate,
  requestBooking,
} from '../support/bookingFactories.js';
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

    const response = await guestApi
      .get(`/listings/${hotel.id}/offers`)
      .query({ from: getFutureDate(12), to: getFutureDate(14) });

    expect(response.body.items).toMatchObject([{ isAvailable: false }]);
  });
});
