import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { guestApi } from '../support/api.js';
import { postEditorItem } from '../support/editors.js';
import { createListing, updateListing } from '../support/factories.js';
import { downloadFile } from '../support/media.js';

async function listBanners() {
  return (await guestApi.get('/ads/banners?city=istanbul').expect(200)).body.items;
}

describe('banners', () => {
  it.each([
    [{}, 1],
    [{ city: 'istanbul' }, 1],
    [{ city: 'izmir' }, 0],
    [{ startDate: '2020-01-01', endDate: '2020-01-31' }, 0],
    [{ startDate: '2099-01-01', endDate: '2099-01-31' }, 0],
  ])('serves a banner with %j %i times in Istanbul', async (fields, expectedCount) => {
    await postEditorItem('banners', fields);

    expect(await listBanners()).toHaveLength(expectedCount);
  });

  it('stops serving the banner of a hidden listing', async () => {
    const listing = await createListing();
    await postEditorItem('banners', { url: null, listingId: listing.id });
    expect(await listBanners()).toHaveLength(1);

    await updateListing(listing, { status: 'hidden' });

    expect(await listBanners()).toEqual([]);
  });

  it('counts views and taps', async () => {
    const { api, body, path } = await postEditorItem('banners');

    await Promise.all(
      ['views', 'views', 'taps'].map((counter) =>
        guestApi.post(`/ads/banners/${body.id}/${counter}`),
      ),
    );

    expect((await api.get(path)).body).toMatchObject({ viewCount: 2, tapCount: 1 });
  });

  it('keeps a banner’s image when its moderator deletes their account', async () => {
    const { api } = await postEditorItem('banners');

    await api.delete('/me').expect(204);

    const [{ photo }] = await listBanners();
    expect((await downloadFile(photo.url)).status).toBe(200);
  });

  it('deletes the image with the banner', async () => {
    const { api, path } = await postEditorItem('banners');

    await api.delete(path);

    expect(await db('media')).toEqual([]);
  });
});
