import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { insertHouses, insertNewPlaces } from '../../src/models/placeModel.js';
import { guestApi } from '../support/api.js';
import { createListing } from '../support/factories.js';

function createStreets(...streets) {
  const defaults = { kind: 'street', city: 'izmir', district: 'Konak', lat: 38.42, lng: 27.13 };
  return insertNewPlaces(
    db,
    streets.map((street) => ({ ...defaults, ...street })),
  );
}

async function getFirstResult(q, city) {
  const response = await guestApi.get('/geocode').query({ q, city }).expect(200);
  return response.body.items[0];
}

describe('GET /geocode', () => {
  it.each([
    'Yalı Mahallesi, Defne Sokağı',
    'Yalı Mah. Defne Sk.',
    'yali mh defne sokak',
    'Defne Sok, Yalı, 35220 Konak/İzmir, Türkiye',
  ])('resolves "%s" to the street in that quarter', async (q) => {
    await createStreets(
      { name: 'Defne Sokağı', quarter: 'Güzelyalı' },
      { name: 'Defne Caddesi', quarter: 'Yalı' },
      { name: 'Defne Sokağı', quarter: 'Yalı' },
    );

    expect((await getFirstResult(q)).text).toBe('Defne Sokağı, Yalı, Konak, İzmir');
  });

  it.each([
    ['Atatürk Cd.', 'Atatürk Caddesi'],
    ['ataturk cad', 'Atatürk Caddesi'],
    ['Atatürk Blv.', 'Atatürk Bulvarı'],
  ])('expands "%s" to %s', async (q, name) => {
    await createStreets(
      { name: 'Atatürk Sokağı' },
      { name: 'Atatürk Caddesi' },
      { name: 'Atatürk Bulvarı' },
    );

    expect((await getFirstResult(q)).text).toContain(name);
  });

  it('does not take an unknown house number for a numbered street', async () => {
    await createStreets({ name: '12. Sokak' }, { name: '1482. Sokak' });

    expect((await getFirstResult('1482 Sk. No:12 Konak')).text).toBe(
      '1482. Sokak No: 12, Konak, İzmir',
    );
  });

  it.each(['Defne Sk. No: 7/A Kat 3 D:5', 'defne sokak 7a'])(
    'locates the building of "%s"',
    async (q) => {
      await createStreets({ name: 'Defne Sokağı' });
      const street = await db('places').first();
      await insertHouses(db, [{ street, number: '7/A', lat: 38.421, lng: 27.131 }]);

      expect(await getFirstResult(q)).toMatchObject({ lat: 38.421, lng: 27.131 });
    },
  );

  it('ranks results in the given city first', async () => {
    await createStreets(
      { name: 'Defne Sokağı' },
      { name: 'Defne Sokağı', city: 'sinop', district: 'Merkez' },
    );

    expect((await getFirstResult('defne', 'sinop')).text).toBe('Defne Sokağı, Sinop');
  });

  it('ranks the most central of equally named streets first', async () => {
    await createStreets(
      { name: 'Defne Sokağı', district: 'Çeşme', lng: 26.3 },
      { name: 'Defne Sokağı' },
    );

    expect((await getFirstResult('defne')).district).toBe('Konak');
  });

  it('includes listings', async () => {
    await createListing({ name: 'Galata Kulesi', nameEn: 'Galata Tower', district: 'Beyoğlu' });

    expect((await getFirstResult('galata tow')).text).toBe('Galata Tower, Beyoğlu, Istanbul');
  });
});

describe('GET /geocode/reverse', () => {
  it('names the nearest street and keeps the point', async () => {
    await createStreets({ name: 'Defne Sokağı' });

    const response = await guestApi.get('/geocode/reverse').query({ lat: 38.4203, lng: 27.1302 });

    expect(response.body).toMatchObject({
      text: 'Defne Sokağı, Konak, İzmir',
      lat: 38.4203,
      lng: 27.1302,
    });
  });

  it('refuses a point outside Turkey', async () => {
    const response = await guestApi.get('/geocode/reverse').query({ lat: 51.5, lng: -0.12 });

    expect(response.body.error.code).toBe('outsideTurkey');
  });
});
