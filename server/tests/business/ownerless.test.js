import { beforeEach, describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { findListing } from '../../src/models/listingModel.js';
import { buildListingInput } from '../support/bookingFactories.js';
import { listListingNames } from '../support/catalog.js';
import { createListing } from '../support/factories.js';
import { createMember, createModerator } from '../support/members.js';

let member;
let moderator;
let listing;

beforeEach(async () => {
  [member, moderator, listing] = [
    await createMember(),
    await createModerator(),
    await createListing(),
  ];
});

describe('the moderators’ listing editor', () => {
  it('publishes a listing without a phone or an address at once', async () => {
    await moderator.api
      .post('/moderation/listings')
      .send(buildListingInput({ phone: '', address: '' }));

    expect(await listListingNames({ q: 'koz' })).toEqual(['Köz Ocakbaşı']);
  });

  it('lists only listings with no owner', async () => {
    await createListing({ ownerId: member.id });

    expect((await moderator.api.get('/moderation/listings?q=lodos')).body.items).toMatchObject([
      { id: listing.id },
    ]);
  });

  it('returns the editable fields', async () => {
    expect((await moderator.api.get(`/moderation/listings/${listing.id}`)).body).toMatchObject({
      name: listing.name,
      hours: [],
      photos: [],
    });
  });

  it('sets editedAt with an edit', async () => {
    await moderator.api.put(`/moderation/listings/${listing.id}`).send(buildListingInput());

    expect(await findListing(db, listing.id)).toMatchObject({
      name: 'Köz Ocakbaşı',
      editedAt: expect.any(Date),
    });
  });

  it('deletes a listing', async () => {
    await moderator.api.delete(`/moderation/listings/${listing.id}`);

    expect(await listListingNames()).toEqual([]);
  });

  it('refuses to edit a listing that has an owner', async () => {
    const { id } = await createListing({ ownerId: member.id });

    const response = await moderator.api
      .put(`/moderation/listings/${id}`)
      .send(buildListingInput());

    expect(response.body.error.code).toBe('listingHasOwner');
  });
});
