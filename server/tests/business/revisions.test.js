import { beforeEach, describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { removeListing } from '../../src/services/listingReviewService.js';
import { guestApi, listNotifications } from '../support/api.js';
import { buildListingInput, createHotel, requestBooking } from '../support/bookingFactories.js';
import { listListingNames } from '../support/catalog.js';
import { createPhoto } from '../support/factories.js';
import { createMember, createModerator } from '../support/members.js';

let owner;
let moderator;

beforeEach(async () => {
  [owner, moderator] = [await createMember(), await createModerator()];
});

function submitListing(fields) {
  return owner.api.post('/listings').send(buildListingInput(fields));
}

function reviseListing(listing, fields) {
  return owner.api.put(`/listings/${listing.id}`).send(buildListingInput(fields));
}

async function getPendingRevision() {
  return (await moderator.api.get('/moderation/revisions').expect(200)).body.items[0];
}

async function approvePendingRevision() {
  const { id } = await getPendingRevision();
  await moderator.api.post(`/moderation/revisions/${id}/approve`).expect(204);
}

async function rejectPendingRevision(reason = 'The address is incomplete.') {
  const { id } = await getPendingRevision();
  await moderator.api.post(`/moderation/revisions/${id}/reject`).send({ reason }).expect(204);
}

async function publishListing(fields) {
  const { body: listing } = await submitListing(fields).expect(201);
  await approvePendingRevision();
  return listing;
}

describe('a new listing', () => {
  it('is pending and not public', async () => {
    await submitListing();

    expect((await owner.api.get('/me/listings')).body.items).toMatchObject([{ status: 'pending' }]);
    expect(await listListingNames()).toEqual([]);
  });

  it('is counted in the moderation queue', async () => {
    await submitListing();

    expect((await moderator.api.get('/moderation/counts')).body).toMatchObject({
      listings: 1,
      claims: 0,
      ads: 0,
      reports: 0,
    });
  });

  it('is found by search once approved', async () => {
    await publishListing();

    expect(await listListingNames({ q: 'koz' })).toEqual(['Köz Ocakbaşı']);
  });

  it('gives its owner the business role once approved', async () => {
    await publishListing();

    expect((await owner.api.get('/me')).body.role).toBe('business');
  });

  it('logs the approval', async () => {
    const listing = await publishListing();

    expect(await db('moderationActions')).toMatchObject([
      { moderatorId: moderator.id, action: 'approve', targetId: listing.id },
    ]);
  });

  it('tells its owner the reason of a rejection', async () => {
    await submitListing();

    await rejectPendingRevision('Wrong city.');

    expect((await owner.api.get('/me/listings')).body.items).toMatchObject([
      { status: 'rejected', rejectReason: 'Wrong city.' },
    ]);
    expect((await listNotifications(owner))[0].body).toContain('Wrong city.');
  });

  it('is pending again when edited after a rejection', async () => {
    const { body: listing } = await submitListing();
    await rejectPendingRevision();

    const response = await reviseListing(listing, { address: 'Bekar Sk. No: 24' });

    expect(response.body).toMatchObject({ status: 'pending', rejectReason: null });
  });

  it.each([
    [{ website: 'example.com' }, { website: 'https://example.com' }],
    [{ phone: '444 0 000' }, { phone: '+904440000' }],
    [{ phone: '0850 000 11 22' }, { phone: '+908500001122' }],
  ])('stores %o as %o', async (fields, expectedDetails) => {
    expect((await submitListing(fields)).body.details).toMatchObject(expectedDetails);
  });

  it.each([
    ['invalidUrl', { website: 'javascript:alert(1)' }],
    ['invalidUrl', { website: `example.com/${'ş'.repeat(200)}` }],
    ['invalidPhone', { phone: '12' }],
    ['businessContactRequired', { address: '' }],
    ['outsideTurkey', { lat: 51.5, lng: 0 }],
    ['subcategoryMismatch', { subcategory: 'villa' }],
    ['permitRequired', { category: 'housing' }],
  ])('is refused with %s', async (expectedCode, fields) => {
    expect((await submitListing(fields)).body.error.code).toBe(expectedCode);
  });

  it.each([
    ['get', '/listings', undefined],
    ['get', '/me/listings', undefined],
    ['put', '/listings', buildListingInput()],
    ['patch', '/listings', { isHidden: false }],
    ['delete', '/listings', undefined],
  ])('answers another member’s %s %s/:id with 404', async (method, path, body) => {
    const { body: listing } = await submitListing();
    const otherMember = await createMember();

    expect((await otherMember.api[method](`${path}/${listing.id}`).send(body)).status).toBe(404);
  });
});

describe('an edit of an approved listing', () => {
  it('is pending while the approved version stays public', async () => {
    const listing = await publishListing();

    const response = await reviseListing(listing, { name: 'Yeni Köz' });

    expect(response.body).toMatchObject({ status: 'pending', details: { name: 'Yeni Köz' } });
    expect(await listListingNames()).toEqual(['Köz Ocakbaşı']);
  });

  it('shows the moderator both versions', async () => {
    await reviseListing(await publishListing(), { name: 'Yeni Köz' });

    expect(await getPendingRevision()).toMatchObject({
      previousDetails: { name: 'Köz Ocakbaşı' },
      details: { name: 'Yeni Köz' },
    });
  });

  it('replaces the public version once approved', async () => {
    await reviseListing(await publishListing(), { name: 'Yeni Köz' });

    await approvePendingRevision();

    expect(await listListingNames()).toEqual(['Yeni Köz']);
  });

  it('leaves the public version in place when rejected', async () => {
    await reviseListing(await publishListing(), { name: 'Yeni Köz' });

    await rejectPendingRevision();

    expect(await listListingNames()).toEqual(['Köz Ocakbaşı']);
  });

  it('cannot be approved after the owner has replaced it', async () => {
    const listing = await publishListing();
    await reviseListing(listing, { name: 'Reviewed name' });
    const revision = await getPendingRevision();
    await reviseListing(listing, { name: 'Unreviewed name' });

    const response = await moderator.api.post(`/moderation/revisions/${revision.id}/approve`);

    expect(response.body.error.code).toBe('statusChanged');
  });

  it('keeps a replaced photo until it is approved', async () => {
    const [oldPhoto, newPhoto] = [await createPhoto(owner), await createPhoto(owner)];
    await reviseListing(await publishListing({ photoIds: [oldPhoto.id] }), {
      photoIds: [newPhoto.id],
    });
    expect(await db('media').pluck('id')).toHaveLength(2);

    await approvePendingRevision();

    expect(await db('media').pluck('id')).toEqual([newPhoto.id]);
  });

  it('moves a hotel’s offers to its new city', async () => {
    await reviseListing(await createHotel(owner), { category: 'hotel', city: 'izmir' });

    await approvePendingRevision();

    expect(await listListingNames({ city: 'izmir', sort: 'price' })).toHaveLength(1);
  });

  it('cannot change the category', async () => {
    const response = await reviseListing(await publishListing(), { category: 'shop' });

    expect(response.body.error.code).toBe('categoryLocked');
  });
});

describe('discarding an edit', () => {
  function discardRevision(listing, user = owner) {
    return user.api.delete(`/me/listings/${listing.id}/revision`);
  }

  it('restores the approved status and details after a rejection', async () => {
    const listing = await publishListing();
    await reviseListing(listing, { name: 'Yeni Köz' });
    await rejectPendingRevision();

    expect((await discardRevision(listing)).body).toMatchObject({
      status: 'approved',
      rejectReason: null,
      details: { name: 'Köz Ocakbaşı' },
    });
  });

  it('deletes only the photos that the edit added', async () => {
    const [oldPhoto, newPhoto] = [await createPhoto(owner), await createPhoto(owner)];
    const listing = await publishListing({ photoIds: [oldPhoto.id] });
    await reviseListing(listing, { photoIds: [oldPhoto.id, newPhoto.id] });

    await discardRevision(listing);

    expect(await db('media').pluck('id')).toEqual([oldPhoto.id]);
  });

  it('is refused for a listing that was never approved', async () => {
    const { body: listing } = await submitListing();

    expect((await discardRevision(listing)).body.error.code).toBe('listingNotApproved');
  });

  it('answers another member with 404', async () => {
    const response = await discardRevision(await publishListing(), await createMember());

    expect(response.status).toBe(404);
  });
});

describe('hiding and deleting', () => {
  it('hides a listing and shows it again without a review', async () => {
    const listing = await publishListing();

    await owner.api.patch(`/listings/${listing.id}`).send({ isHidden: true });
    expect(await listListingNames()).toEqual([]);

    await owner.api.patch(`/listings/${listing.id}`).send({ isHidden: false });
    expect(await listListingNames()).toEqual(['Köz Ocakbaşı']);
  });

  it('keeps a listing hidden when its edit is approved', async () => {
    const listing = await publishListing();
    await owner.api.patch(`/listings/${listing.id}`).send({ isHidden: true });
    await reviseListing(listing, { name: 'Yeni Köz' });

    await approvePendingRevision();

    expect(await listListingNames()).toEqual([]);
  });

  it('refuses to show a listing that a moderator removed', async () => {
    const listing = await publishListing();
    await db.transaction((transaction) => removeListing(transaction, listing.id, 'Fraud.'));

    const response = await owner.api.patch(`/listings/${listing.id}`).send({ isHidden: false });

    expect(response.body.error.code).toBe('listingNotApproved');
  });

  it('deletes a listing with its photos', async () => {
    const listing = await publishListing({ photoIds: [(await createPhoto(owner)).id] });

    await owner.api.delete(`/listings/${listing.id}`).expect(204);

    expect((await guestApi.get(`/listings/${listing.id}`)).status).toBe(404);
    expect(await db('media')).toEqual([]);
  });

  it('refuses to delete a listing that has bookings', async () => {
    const hotel = await createHotel(owner);
    await requestBooking(await createMember(), hotel);

    expect((await owner.api.delete(`/listings/${hotel.id}`)).body.error.code).toBe(
      'listingHasRequests',
    );
  });
});
