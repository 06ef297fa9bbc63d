import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { importOsmFile } from '../../src/importers/osmImporter.js';
import { deleteListing } from '../../src/services/listingService.js';
import { guestApi } from '../support/api.js';
import { createListing, createUser, updateListing } from '../support/factories.js';
import { listStoredListings, runImporter, writeTemporaryFile } from '../support/imports.js';

const POINT = { type: 'Point', coordinates: [29.02, 41.02] };
const RING = [
  [29.01, 41.01],
  [29.03, 41.01],
  [29.03, 41.03],
  [29.01, 41.03],
  [29.01, 41.01],
];
const CAFE_TAGS = { amenity: 'cafe', name: 'Martı Kahvesi' };

function buildFeature(properties, id = 'node/1', geometry = POINT) {
  return { type: 'Feature', id, geometry, properties };
}

function importFeatures(...features) {
  const content = JSON.stringify({ type: 'FeatureCollection', features });
  return runImporter(importOsmFile, writeTemporaryFile('places.geojson', content));
}

describe('OSM listings', () => {
  it('reads the type, names, contacts and hours', async () => {
    await importFeatures(
      buildFeature({
        ...CAFE_TAGS,
        alt_name: 'Martı;Gull Café',
        phone: '+90 212 227 30 35-36',
        website: 'marti.example',
        opening_hours: 'Mo 09:00-18:00',
      }),
    );

    expect(await listStoredListings()).toMatchObject([
      {
        category: 'restaurant',
        subcategory: 'cafe',
        alternativeNames: ['Martı', 'Gull Café'],
        phone: '+902122273035',
        website: 'https://marti.example',
        hours: [{ day: 1, open: '09:00', close: '18:00' }],
        attribution: '© OpenStreetMap contributors (ODbL)',
      },
    ]);
  });

  it('counts unreadable values and leaves them unknown', async () => {
    const { counts } = await importFeatures(
      buildFeature({ ...CAFE_TAGS, phone: 'yok', opening_hours: 'her gün' }),
    );

    expect(counts).toMatchObject({ 'unreadable phone numbers': 1, 'unreadable opening hours': 1 });
    expect(await listStoredListings()).toMatchObject([{ phone: null, hours: null }]);
  });

  it('imports a closed way once although it appears as a line and an area', async () => {
    await importFeatures(
      buildFeature(CAFE_TAGS, 'w12', { type: 'LineString', coordinates: RING }),
      buildFeature(CAFE_TAGS, 'a24', { type: 'MultiPolygon', coordinates: [[RING]] }),
    );

    expect(await listStoredListings()).toMatchObject([{ lat: 41.02, lng: 29.02 }]);
  });

  it.each(['Ümraniye', 'ümraniye', 'Umraniye'])(
    'takes the district from the tag "%s"',
    async (district) => {
      await importFeatures(buildFeature({ ...CAFE_TAGS, 'addr:district': district }));

      expect(await listStoredListings()).toMatchObject([
        { city: 'istanbul', district: 'Ümraniye' },
      ]);
    },
  );

  it('takes the district from a boundary later in the file', async () => {
    const boundaryTags = { boundary: 'administrative', admin_level: '6', name: 'Beykoz' };

    await importFeatures(
      buildFeature(CAFE_TAGS),
      buildFeature(boundaryTags, 'a3', { type: 'Polygon', coordinates: [RING] }),
    );

    expect(await listStoredListings()).toMatchObject([{ district: 'Beykoz' }]);
  });

  it('refuses a truncated file before it writes anything', async () => {
    const filePath = writeTemporaryFile(
      'places.geojson',
      `{"features":[${JSON.stringify(buildFeature(CAFE_TAGS))},{"ty`,
    );

    await expect(runImporter(importOsmFile, filePath)).rejects.toThrow('as GeoJSON');

    expect(await listStoredListings()).toEqual([]);
  });
});

describe('a repeated import', () => {
  async function importCafe() {
    await importFeatures(buildFeature(CAFE_TAGS));
    return (await listStoredListings())[0];
  }

  it('updates a renamed place', async () => {
    const { id } = await importCafe();

    await importFeatures(buildFeature({ ...CAFE_TAGS, name: 'Yeni Martı' }));

    expect(await listStoredListings()).toMatchObject([{ id, name: 'Yeni Martı' }]);
  });

  it('keeps a moderator’s edit', async () => {
    await updateListing(await importCafe(), { name: 'Edited', editedAt: new Date() });

    expect((await importCafe()).name).toBe('Edited');
  });

  it('keeps a claimed listing as it is', async () => {
    await updateListing(await importCafe(), { ownerId: (await createUser()).id });

    await importFeatures(buildFeature({ ...CAFE_TAGS, name: 'Yeni Martı' }));

    expect(await listStoredListings()).toMatchObject([{ name: CAFE_TAGS.name }]);
  });

  it('does not restore a deleted listing', async () => {
    const { id } = await importCafe();
    await db.transaction((transaction) => deleteListing(transaction, id));

    expect(await importCafe()).toBeUndefined();
  });
});

describe('duplicates', () => {
  const mosqueTags = { amenity: 'place_of_worship', religion: 'muslim' };

  function createLandmark(fields) {
    return createListing({
      category: 'entertainment',
      subcategory: 'mosque',
      lat: 41.021,
      lng: 29.019,
      prominence: 1000,
      ...fields,
    });
  }

  it('adds missing details to a landmark that shares one of its names', async () => {
    await createLandmark({ name: 'Ayasofya-i Kebir Camii', nameEn: 'Hagia Sophia' });

    await importFeatures(
      buildFeature({
        ...mosqueTags,
        name: 'Ayasofya',
        'name:en': 'Hagia Sophia',
        phone: '0212 522 17 50',
      }),
    );

    expect(await listStoredListings()).toMatchObject([
      { name: 'Ayasofya-i Kebir Camii', phone: '+902125221750' },
    ]);
  });

  it('merges names that differ only in a generic word', async () => {
    await createLandmark({ name: 'Yeni Cami' });

    await importFeatures(buildFeature({ ...mosqueTags, name: 'Yeni Camii' }));

    expect(await listStoredListings()).toHaveLength(1);
  });

  it('merges a sight into a landmark bazaar', async () => {
    await createLandmark({ name: 'Kapalıçarşı', category: 'shop', subcategory: 'bazaar' });

    await importFeatures(buildFeature({ tourism: 'attraction', name: 'Kapalı Çarşı' }));

    expect(await listStoredListings()).toMatchObject([{ category: 'shop' }]);
  });

  it('keeps a museum apart from a mosque of the same name', async () => {
    await createLandmark({ name: 'Fatih Camii' });

    await importFeatures(buildFeature({ tourism: 'museum', name: 'Fatih Müzesi' }));

    expect(await listStoredListings()).toHaveLength(2);
  });

  it('keeps two branches 110 m apart', async () => {
    await importFeatures(
      buildFeature(CAFE_TAGS),
      buildFeature(CAFE_TAGS, 'node/2', { type: 'Point', coordinates: [29.02, 41.021] }),
    );

    expect(await listStoredListings()).toHaveLength(2);
  });
});

describe('OSM addresses', () => {
  const streetTags = { highway: 'residential', name: 'Defne Sokağı' };
  const line = {
    type: 'LineString',
    coordinates: [
      [29.0195, 41.0205],
      [29.0205, 41.0215],
    ],
  };

  it('geocodes a street of several ways once', async () => {
    await importFeatures(
      buildFeature(streetTags, 'w1', line),
      buildFeature(streetTags, 'w2', line),
    );

    expect((await guestApi.get('/geocode?q=defne')).body.items).toMatchObject([
      { text: 'Defne Sokağı, Üsküdar, Istanbul' },
    ]);
  });

  it('geocodes a house number', async () => {
    await importFeatures(
      buildFeature({ 'addr:street': 'Defne Sk.', 'addr:housenumber': '70-72' }),
      buildFeature(streetTags, 'w1', line),
    );

    const response = await guestApi.get('/geocode').query({ q: 'Defne Sokak No: 70-72' });

    expect(response.body.items).toMatchObject([{ lat: 41.02, lng: 29.02 }]);
  });
});
