import { describe, expect, it } from 'vitest';
import { listNotifications } from '../support/api.js';
import { setTime } from '../support/clock.js';
import { createListing, updateListing } from '../support/factories.js';
import { createMember } from '../support/members.js';

async function createFavorite() {
  const member = await createMember();
  const listing = await createListing();
  const path = `/favorites/listing/${listing.id}`;
  await member.api.put(path).expect(204);
  return { member, listing, path };
}

async function listFavorites(member) {
  return (await member.api.get('/favorites/listings').expect(200)).body.items;
}

describe('favorites', () => {
  it('stores a listing once when it is saved twice', async () => {
    const { member, listing, path } = await createFavorite();

    await member.api.put(path).expect(204);

    expect(await listFavorites(member)).toMatchObject([
      { hasUpdate: false, listing: { id: listing.id } },
    ]);
  });

  it('removes a favorite', async () => {
    const { member, path } = await createFavorite();

    await member.api.delete(path);

    expect((await member.api.get('/favorites')).body.items).toEqual([]);
  });

  it('refuses a pending listing', async () => {
    const member = await createMember();
    const listing = await createListing({ status: 'pending' });

    expect((await member.api.put(`/favorites/listing/${listing.id}`)).status).toBe(404);
  });

  it('shows the badge for an edit 300 ms after the last view', async () => {
    setTime('2027-07-01T10:00:00.100Z');
    const { member, listing } = await createFavorite();

    setTime('2027-07-01T10:00:00.400Z');
    await updateListing(listing, { phone: '+908500001122' });

    expect(await listFavorites(member)).toMatchObject([{ hasUpdate: true }]);
  });

  it('clears the badge when the listing is opened', async () => {
    const { member, listing, path } = await createFavorite();
    await updateListing(listing, { phone: '+908500001122' });

    await member.api.post(`${path}/seen`);

    expect(await listFavorites(member)).toMatchObject([{ hasUpdate: false }]);
  });

  it('notifies the member of a public change', async () => {
    const { member, listing } = await createFavorite();

    await updateListing(listing, { address: 'Moda Cd. No: 1' });

    expect(await listNotifications(member)).toMatchObject([
      { type: 'favoriteUpdated', link: `/listings/${listing.id}` },
    ]);
  });

  it.each([
    ['a new rating', { ratingSum: 5, ratingCount: 1 }],
    ['unchanged details', { name: 'Lodos Meyhanesi' }],
  ])('does not notify of %s', async (_title, changes) => {
    const { member, listing } = await createFavorite();

    await updateListing(listing, changes);

    expect(await listNotifications(member)).toEqual([]);
  });
});
