import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { guestApi } from '../support/api.js';
import { createBlock, createListing } from '../support/factories.js';
import { createMember } from '../support/members.js';

function postTip(member, fields) {
  return member.api.post('/tips').send({ text: 'Come before sunset.', ...fields });
}

async function getRating(listing) {
  const { ratingAvg, ratingCount } = (await guestApi.get(`/listings/${listing.id}`)).body;
  return { ratingAvg, ratingCount };
}

describe('tips', () => {
  it.each([
    [9, 400],
    [10, 201],
    [500, 201],
    [501, 400],
  ])('answers a text of %i characters with %i', async (length, expectedStatus) => {
    expect((await postTip(await createMember(), { text: 'ş'.repeat(length) })).status).toBe(
      expectedStatus,
    );
  });

  it('lists a listing’s tip in the listing’s city', async () => {
    const listing = await createListing({ city: 'izmir' });
    await postTip(await createMember(), { listingId: listing.id });

    const response = await guestApi.get('/tips?city=izmir');

    expect(response.body.items).toMatchObject([
      { listingName: listing.name, author: { displayName: 'Anna Keller' } },
    ]);
  });

  it('refuses to delete another member’s tip', async () => {
    const { body: tip } = await postTip(await createMember());
    const otherMember = await createMember();

    expect((await otherMember.api.delete(`/tips/${tip.id}`)).status).toBe(404);
  });

  it('hides the tips of a member who blocked the viewer', async () => {
    const [author, viewer] = [await createMember(), await createMember()];
    await postTip(author);

    await createBlock(author, viewer);

    expect((await viewer.api.get('/tips')).body.items).toEqual([]);
  });

  it('hides the tips of a suspended member', async () => {
    const author = await createMember();
    await postTip(author);

    await db('users').where({ id: author.id }).update({ suspendedAt: new Date() });

    expect((await guestApi.get('/tips')).body.items).toEqual([]);
  });
});

describe('ratings', () => {
  it('counts only the latest rating of each member', async () => {
    const [member, listing] = [await createMember(), await createListing()];

    await postTip(member, { listingId: listing.id, rating: 1 });
    await postTip(member, { listingId: listing.id, rating: 4 });

    expect(await getRating(listing)).toEqual({ ratingAvg: 4, ratingCount: 1 });
  });

  it('removes the rating of a deleted tip', async () => {
    const [member, listing] = [await createMember(), await createListing()];
    const { body: tip } = await postTip(member, { listingId: listing.id, rating: 4 });

    await member.api.delete(`/tips/${tip.id}`);

    expect(await getRating(listing)).toEqual({ ratingAvg: null, ratingCount: 0 });
  });

  it('counts every one of simultaneous ratings', async () => {
    const listing = await createListing();
    const members = await Promise.all(range(5).map(() => createMember()));

    await Promise.all(
      members.map((member, index) => postTip(member, { listingId: listing.id, rating: index + 1 })),
    );

    expect(await getRating(listing)).toEqual({ ratingAvg: 3, ratingCount: 5 });
  });

  it('refuses the owner’s rating', async () => {
    const owner = await createMember();
    const listing = await createListing({ ownerId: owner.id });

    expect((await postTip(owner, { listingId: listing.id, rating: 5 })).body.error.code).toBe(
      'ownListingRating',
    );
  });
});
