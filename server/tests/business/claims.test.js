import { beforeEach, describe, expect, it } from 'vitest';
import { guestApi, listNotifications } from '../support/api.js';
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

function postClaim(claimant, listingId = listing.id, fields = {}) {
  return claimant.api
    .post(`/listings/${listingId}/claims`)
    .send({ phone: '0532 000 11 22', evidence: 'I am the manager. Tax number 123.', ...fields });
}

function approveClaim(claim) {
  return moderator.api.post(`/moderation/claims/${claim.id}/approve`);
}

describe('claims', () => {
  it('shows the moderator the claimant and the listing', async () => {
    await postClaim(member);

    expect((await moderator.api.get('/moderation/claims')).body.items).toMatchObject([
      { claimant: { id: member.id }, listing: { id: listing.id }, phone: '+905320001122' },
    ]);
  });

  it('makes the claimant the owner', async () => {
    await approveClaim((await postClaim(member)).body);

    expect((await member.api.get('/me/listings')).body.items).toMatchObject([
      { id: listing.id, status: 'approved' },
    ]);
    expect((await member.api.get('/me')).body.role).toBe('business');
  });

  it('approves one of two simultaneous claims', async () => {
    const claims = [(await postClaim(member)).body, (await postClaim(await createMember())).body];

    const responses = await Promise.all(claims.map(approveClaim));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('tells a competing claimant that their claim is closed', async () => {
    await postClaim(member);

    await approveClaim((await postClaim(await createMember())).body);

    expect(await listNotifications(member)).toMatchObject([{ type: 'claimSuperseded' }]);
  });

  it('drops the rating that the new owner gave earlier', async () => {
    await member.api
      .post('/tips')
      .send({ listingId: listing.id, rating: 5, text: 'The best in town.' });

    await approveClaim((await postClaim(member)).body);

    expect((await guestApi.get(`/listings/${listing.id}`)).body.ratingCount).toBe(0);
  });

  it('shows the claimant the reason of a rejection', async () => {
    const { body: claim } = await postClaim(member);

    await moderator.api
      .post(`/moderation/claims/${claim.id}/reject`)
      .send({ reason: 'No answer.' });

    expect((await member.api.get('/me/claims')).body.items).toMatchObject([
      { status: 'rejected', rejectReason: 'No answer.' },
    ]);
  });

  it('removes a withdrawn claim from the queue', async () => {
    const { body: claim } = await postClaim(member);

    await member.api.delete(`/me/claims/${claim.id}`);

    expect((await moderator.api.get('/moderation/claims')).body.items).toEqual([]);
  });

  it('refuses a listing that has an owner', async () => {
    const ownedListing = await createListing({ ownerId: moderator.id });

    expect((await postClaim(member, ownedListing.id)).body.error.code).toBe('listingHasOwner');
  });
});

describe('a claim on housing', () => {
  it('is refused without a permit number', async () => {
    const housing = await createListing({ category: 'housing' });

    expect((await postClaim(member, housing.id)).body.error.code).toBe('permitRequired');
  });

  it('publishes its permit number on approval', async () => {
    const housing = await createListing({ category: 'housing' });
    const { body: claim } = await postClaim(member, housing.id, { permitNumber: '34-1234' });

    await approveClaim(claim);

    expect((await member.api.get(`/listings/${housing.id}`)).body.permitNumber).toBe('34-1234');
  });
});
