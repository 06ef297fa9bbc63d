import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { getTurkeyDate } from '../../src/utils/turkeyTime.js';
import { guestApi } from '../support/api.js';
import { createListing, createPhoto, updateListing } from '../support/factories.js';
import { buildArticle, buildEvent } from '../support/guideFactories.js';
import { createModerator } from '../support/members.js';

const INPUT_BUILDERS = {
  articles: () => buildArticle(),
  events: () => buildEvent(),
  channels: () => ({
    name: 'Radyo Mavi',
    kind: 'radio',
    language: 'tr',
    genre: 'music',
    pageUrl: 'https://radio.example',
  }),
  providers: () => ({
    name: 'Mavi Su',
    utility: 'water',
    city: 'izmir',
    serviceArea: 'Whole province',
  }),
  banners: async (moderator) => ({
    title: 'Sail with us',
    photoId: (await createPhoto(moderator)).id,
    url: 'https://sail.example',
    startDate: getTurkeyDate(),
    endDate: getTurkeyDate(),
  }),
};

async function postItem(resource, fields) {
  const moderator = await createModerator();
  const input = { ...(await INPUT_BUILDERS[resource](moderator)), ...fields };
  const { body } = await moderator.api.post(`/moderation/${resource}`).send(input);
  return { api: moderator.api, input, body, path: `/moderation/${resource}/${body.id}` };
}

async function listBanners() {
  return (await guestApi.get('/ads/banners?city=istanbul').expect(200)).body.items;
}

describe.each([
  ['articles', 'title'],
  ['events', 'title'],
  ['channels', 'name'],
  ['providers', 'name'],
  ['banners', 'title'],
])('%s editor', (resource, nameField) => {
  it('stores an edit', async () => {
    const { api, input, path } = await postItem(resource);

    await api
      .put(path)
      .send({ ...input, [nameField]: 'Işıklı' })
      .expect(204);

    expect((await api.get(path)).body[nameField]).toBe('Işıklı');
  });

  it('finds an item by its normalized name', async () => {
    await postItem(resource);
    const { api, body } = await postItem(resource, { [nameField]: 'Işıklı' });

    expect((await api.get(`/moderation/${resource}?q=isikli`)).body.items).toMatchObject([
      { id: body.id },
    ]);
  });

  it('refuses an edit of a deleted item', async () => {
    const { api, input, path } = await postItem(resource);
    await api.delete(path).expect(204);

    expect((await api.put(path).send(input)).status).toBe(404);
  });

  it('logs each action', async () => {
    const { api, input, path } = await postItem(resource);
    await api.put(path).send(input);
    await api.delete(path);

    expect(await db('moderationActions').orderBy('id').pluck('action')).toEqual([
      'create',
      'update',
      'delete',
    ]);
  });
});

describe('editor input', () => {
  it.each([
    ['events', { endsAt: '2099-07-10T17:00:00Z' }, 'endBeforeStart'],
    ['events', { venueListingId: '999999' }, 'linkedListingMissing'],
    ['articles', { linkedListingIds: ['999999'] }, 'linkedListingMissing'],
    ['channels', { streamUrl: 'http://radio.example/live' }, 'httpsRequired'],
    ['providers', { paymentUrl: 'javascript:alert(1)' }, 'invalidUrl'],
    ['banners', { url: 'http://sail.example' }, 'httpsRequired'],
    ['banners', { url: null }, 'bannerTargetRequired'],
    ['banners', { endDate: '2020-01-01' }, 'endBeforeStart'],
  ])('refuses %s with %j', async (resource, fields, expectedCode) => {
    const { body } = await postItem(resource, fields);

    expect(body.error.code).toBe(expectedCode);
  });
});

describe('banners', () => {
  it.each([
    [{}, 1],
    [{ city: 'istanbul' }, 1],
    [{ city: 'izmir' }, 0],
    [{ startDate: '2020-01-01', endDate: '2020-01-31' }, 0],
    [{ startDate: '2099-01-01', endDate: '2099-01-31' }, 0],
  ])('serves a banner with %j %i times in Istanbul', async (fields, expectedCount) => {
    await postItem('banners', fields);

    expect(await listBanners()).toHaveLength(expectedCount);
  });

  it('stops serving the banner of a hidden listing', async () => {
    const listing = await createListing();
    await postItem('banners', { url: null, listingId: listing.id });
    expect(await listBanners()).toHaveLength(1);

    await updateListing(listing, { status: 'hidden' });

    expect(await listBanners()).toEqual([]);
  });

  it('counts views and taps', async () => {
    const { api, body, path } = await postItem('banners');

    await Promise.all(
      ['views', 'views', 'taps'].map((counter) =>
        guestApi.post(`/ads/banners/${body.id}/${counter}`),
      ),
    );

    expect((await api.get(path)).body).toMatchObject({ viewCount: 2, tapCount: 1 });
  });

  it('deletes the image with the banner', async () => {
    const { api, path } = await postItem('banners');

    await api.delete(path);

    expect(await db('media')).toEqual([]);
  });
});
