import { describe, expect, it } from 'vitest';
import { seed as seedPlaces } from '../../seeds/010_places.js';
import { seed as seedLandmarks } from '../../seeds/020_landmarks.js';
import { countRows, db } from '../../src/db.js';
import { deleteListing } from '../../src/services/listingService.js';
import { guestApi } from '../support/api.js';
import { listListingNames } from '../support/catalog.js';
import { updateListing } from '../support/factories.js';

describe('landmark seed', () => {
  it.each([
    ['blue mosque', 'Sultanahmet Camii'],
    ['topkapi', 'Topkapı Sarayı'],
    ['İSTANBUL MODERN', 'İstanbul Modern'],
    ['айя-софия', 'Ayasofya-i Kebir Camii'],
  ])('finds "%s"', async (q, expectedName) => {
    await seedLandmarks(db);

    expect((await listListingNames({ q }))[0]).toBe(expectedName);
  });

  it('keeps an edit when it runs again', async () => {
    await seedLandmarks(db);
    await updateListing(await db('listings').where({ name: 'Pera Müzesi' }).first(), {
      name: 'Pera',
    });

    await seedLandmarks(db);

    expect(await listListingNames({ q: 'pera' })).toEqual(['Pera']);
  });

  it('keeps a deletion when it runs again', async () => {
    await seedLandmarks(db);
    const { id } = await db('listings').first();
    await db.transaction((transaction) => deleteListing(transaction, id));

    await seedLandmarks(db);

    expect(await countRows(db('listings'))).toBe(255);
  });
});

describe('place seed', () => {
  it('stores 973 districts, also when it runs twice', async () => {
    await seedPlaces(db);
    await seedPlaces(db);

    expect(await countRows(db('places').where({ kind: 'district' }))).toBe(973);
  });

  it('geocodes "kadikoy" to the Istanbul district', async () => {
    await seedPlaces(db);

    const response = await guestApi.get('/geocode?q=kadikoy');

    expect(response.body.items[0]).toMatchObject({
      text: 'Kadıköy, Istanbul',
      lat: 40.9903,
      lng: 29.029,
    });
  });
});

describe('GET /cities', () => {
  it('lists the 81 provinces, starting with Istanbul', async () => {
    const { body } = await guestApi.get('/cities');

    expect(body.items).toHaveLength(81);
    expect(body.items[0]).toMatchObject({ city: 'istanbul', isPopular: true });
  });

  it.each([
    ['alanya', { city: 'antalya', district: 'Alanya' }],
    ['Бодрум', { city: 'mugla', district: 'Bodrum' }],
    ['cappadocia', { city: 'nevsehir', district: null }],
    ['IZMIR', { city: 'izmir', district: null }],
  ])('finds "%s"', async (q, expectedArea) => {
    const { body } = await guestApi.get('/cities').query({ q });

    expect(body.items[0]).toMatchObject(expectedArea);
  });
});
