import { range } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { expireAds } from '../../src/services/adService.js';
import { adTargets } from '../../src/services/reportTargets/adTargets.js';
import { guestApi, listNotifications } from '../support/api.js';
import { buildAdInput, createActiveAd } from '../support/adFactories.js';
import { fetchAllPages } from '../support/catalog.js';
import { advanceTime, setTime } from '../support/clock.js';
import { createBlock, createPhoto } from '../support/factories.js';
import { createMember, createModerator } from '../support/members.js';

let seller;

beforeEach(async () => {
  setTime('2027-07-01T09:00:00Z');
  seller = await createMember();
});

function postAd(fields) {
  return seller.api.post('/ads').send(buildAdInput(fields));
}

async function approveAd({ id, version }) {
  return (await createModerator()).api.post(`/moderation/ads/${id}/approve`).send({ version });
}

async function listTitles(query, api = guestApi) {
  return (await api.get('/ads').query(query).expect(200)).body.items.map(({ title }) => title);
}

function createActiveAds(adCount) {
  return Promise.all(range(adCount).map(() => createActiveAd(seller)));
}

describe('reviewing ads', () => {
  it('keeps a new ad private', async () => {
    const { body: ad } = await postAd({ price: 1250.5 });

    expect(ad).toMatchObject({ status: 'pending', price: 1250.5, currency: 'TRY' });
    expect((await guestApi.get(`/ads/${ad.id}`)).status).toBe(404);
  });

  it('queues a new ad for the moderators', async () => {
    const { body: ad } = await postAd();
    const moderator = await createModerator();

    expect((await moderator.api.get('/moderation/ads')).body.items).toMatchObject([{ id: ad.id }]);
  });

  it('starts the 30 days at approval', async () => {
    const { body: ad } = await postAd();
    advanceTime(2, 'day');

    await approveAd(ad);

    expect((await guestApi.get(`/ads/${ad.id}`)).body.expiresAt).toBe('2027-08-02T09:00:00.000Z');
  });

  it('tells the seller the reason of a rejection', async () => {
    const { body: ad } = await postAd();
    const moderator = await createModerator();

    await moderator.api.post(`/moderation/ads/${ad.id}/reject`).send({ reason: 'No vehicles.' });

    expect((await listNotifications(seller))[0].body).toContain('No vehicles.');
  });

  it('returns an edited ad to pending', async () => {
    const adId = await createActiveAd(seller);

    const response = await seller.api.put(`/ads/${adId}`).send(buildAdInput({ price: 10 }));

    expect(response.body.status).toBe('pending');
    expect(await listTitles()).toEqual([]);
  });

  it('refuses to approve an ad that was edited after the moderator read it', async () => {
    const { body: ad } = await postAd();
    await seller.api.put(`/ads/${ad.id}`).send(buildAdInput({ title: 'Unreviewed title' }));

    expect((await approveAd(ad)).body.error.code).toBe('statusChanged');
  });

  it('refuses to renew a pending ad', async () => {
    const { body: ad } = await postAd();

    expect((await seller.api.post(`/ads/${ad.id}/renew`)).status).toBe(409);
  });

  it('keeps a copy of a reported ad', async () => {
    const targetId = await createActiveAd(seller);
    const reporter = await createMember();

    await reporter.api.post('/reports').send({ targetType: 'ad', targetId, reason: 'fraud' });

    expect((await db('reports').first()).snapshot).toContain('Three-seat sofa');
  });

  it('refuses to renew an ad that a moderator removed', async () => {
    const adId = await createActiveAd(seller);
    await db.transaction((transaction) => adTargets.ad.remove(transaction, adId, 'Fraud.'));

    expect((await seller.api.post(`/ads/${adId}/renew`)).status).toBe(409);
  });
});

describe('the limit of 20 ads', () => {
  it('explains the limit when the 21st is refused', async () => {
    await createActiveAds(20);

    expect((await postAd()).body.error.message).toContain('up to 20');
  });

  it('holds under simultaneous requests', async () => {
    await createActiveAds(18);
    const expiredId = await createActiveAd(seller, { status: 'expired' });

    const responses = await Promise.all([
      ...range(9).map(() => postAd()),
      seller.api.post(`/ads/${expiredId}/renew`),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(2);
    expect(responses.filter(({ body }) => body.error?.code === 'tooManyAds')).toHaveLength(8);
  });

  it('applies to an edit of an expired ad', async () => {
    await createActiveAds(20);
    const expiredId = await createActiveAd(seller, { status: 'expired' });

    expect((await seller.api.put(`/ads/${expiredId}`).send(buildAdInput())).body.error.code).toBe(
      'tooManyAds',
    );
  });

  it('allows an edit of one of the 20', async () => {
    const [adId] = await createActiveAds(20);

    expect((await seller.api.put(`/ads/${adId}`).send(buildAdInput())).status).toBe(200);
  });

  it('does not count a sold ad', async () => {
    const [adId] = await createActiveAds(20);

    await seller.api.post(`/ads/${adId}/sold`);

    expect((await postAd()).status).toBe(201);
  });

  it('counts a retry once', async () => {
    await Promise.all(range(2).map(() => postAd({ clientKey: 'ad-key-01' }).expect(201)));

    expect((await seller.api.get('/me/ads')).body.items).toHaveLength(1);
  });
});

describe('ad expiry', () => {
  it('hides an ad after 30 days, before the job has run', async () => {
    await createActiveAd(seller);

    advanceTime(30, 'day');

    expect(await listTitles()).toEqual([]);
  });

  it('notifies the seller once', async () => {
    const adId = await createActiveAd(seller);
    advanceTime(30, 'day');

    await Promise.all([expireAds(), expireAds()]);

    expect(await listNotifications(seller)).toMatchObject([
      { type: 'adExpired', link: `/ads/${adId}` },
    ]);
  });

  it('renews an expired ad for 30 days', async () => {
    const adId = await createActiveAd(seller);
    advanceTime(31, 'day');
    await expireAds();

    expect((await seller.api.post(`/ads/${adId}/renew`)).body).toMatchObject({
      status: 'active',
      expiresAt: '2027-08-31T09:00:00.000Z',
    });
  });
});

describe('browsing ads', () => {
  it.each([
    [{ q: 'IŞIK' }, ['Işıklı ayna']],
    [{ q: '2+1' }, ['Koltuk takımı 2+1']],
    [{ q: '%' }, []],
    [{ city: 'izmir' }, ['Işıklı ayna']],
    [{ category: 'furniture' }, ['Koltuk takımı 2+1']],
  ])('with %o finds %o', async (query, expectedTitles) => {
    await createActiveAd(seller, { title: 'Koltuk takımı 2+1' });
    await createActiveAd(seller, { title: 'Işıklı ayna', city: 'izmir', category: 'other' });

    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it('pages ads that were published at the same instant', async () => {
    await createActiveAds(3);

    expect(await fetchAllPages(guestApi, '/ads', { limit: 2 })).toHaveLength(3);
  });

  it('hides ads in both directions of a block', async () => {
    const viewer = await createMember();
    const adId = await createActiveAd(seller, { title: 'From the seller' });
    await createActiveAd(viewer, { title: 'From the viewer' });

    await createBlock(seller, viewer);

    expect(await listTitles({}, viewer.api)).toEqual(['From the viewer']);
    expect(await listTitles({}, seller.api)).toEqual(['From the seller']);
    expect((await viewer.api.get(`/ads/${adId}`)).status).toBe(404);
  });

  it.each([
    ['chat', null],
    ['phone', '+905320001122'],
  ])('with contact by %s, has the phone %s', async (contactMethod, expectedPhone) => {
    expect((await postAd({ contactMethod, phone: '0532 000 11 22' })).body.phone).toBe(
      expectedPhone,
    );
  });
});

describe('managing ads', () => {
  it('deletes an ad’s notifications with it', async () => {
    const { body: ad } = await postAd();
    await approveAd(ad);

    await seller.api.delete(`/ads/${ad.id}`);

    expect(await listNotifications(seller)).toEqual([]);
  });

  it('deletes an ad’s photos with it', async () => {
    const { body: ad } = await postAd({ photoIds: [(await createPhoto(seller)).id] });

    await seller.api.delete(`/ads/${ad.id}`).expect(204);

    expect(await db('media')).toEqual([]);
  });

  it.each([
    ['put', '', buildAdInput()],
    ['delete', '', undefined],
    ['post', '/sold', undefined],
    ['post', '/renew', undefined],
  ])('refuses another member’s %s /ads/:id%s', async (method, suffix, body) => {
    const adId = await createActiveAd(seller);
    const { api } = await createMember();

    expect((await api[method](`/ads/${adId}${suffix}`).send(body)).status).toBe(404);
  });
});
