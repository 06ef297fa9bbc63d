import { range, sumBy } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { guestApi } from '../support/api.js';
import { createListing, createListings, updateListing } from '../support/factories.js';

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

  it.each([{ category: 'hotel' }, { q: 'erguvan' }])('filters by %o', async (filter) => {
    const [hotel] = await createListings([{ category: 'hotel', name: 'Erguvan Konağı' }, {}]);

    expect(await listMarkers({ ...viewport, ...filter })).toMatchObject([{ listingId: hotel.id }]);
  });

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
