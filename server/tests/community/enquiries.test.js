import { describe, expect, it } from 'vitest';
import { createActiveAd } from '../support/adFactories.js';
import { advanceTime } from '../support/clock.js';
import {
  createFriends,
  createMatchedMembers,
  createMemberPair,
  listItems,
  postLocationShare,
  postMessage,
} from '../support/community.js';
import { createBlock, createListing } from '../support/factories.js';

function openConversation(member, kind, subject) {
  return member.api.post('/conversations').send({ kind, subjectId: subject.id });
}

async function createEnquiry() {
  const { anna: customer, deniz: owner } = await createMemberPair();
  const listing = await createListing({ ownerId: owner.id });
  const { body } = await openConversation(customer, 'listing', listing).expect(200);
  return { customer, owner, listing, conversationId: body.id };
}

describe('enquiries', () => {
  it('reaches the owner’s inbox with its first message', async () => {
    const { customer, owner, listing, conversationId } = await createEnquiry();
    expect(await listItems(owner, '/conversations')).toEqual([]);

    await postMessage(customer, conversationId);

    expect(await listItems(owner, '/conversations')).toMatchObject([
      { subject: { title: listing.name }, unreadCount: 1 },
    ]);
  });

  it('reuses the thread about the same listing', async () => {
    const { customer, listing, conversationId } = await createEnquiry();

    expect((await openConversation(customer, 'listing', listing)).body.id).toBe(conversationId);
  });

  it('takes no live location', async () => {
    const { customer, conversationId } = await createEnquiry();

    expect((await postLocationShare(customer, conversationId)).body.error.code).toBe(
      'locationNeedsFriend',
    );
  });

  it('is refused for a listing with no owner', async () => {
    const { customer } = await createEnquiry();

    expect(
      (await openConversation(customer, 'listing', await createListing())).body.error.code,
    ).toBe('messagingUnavailable');
  });

  it('is refused for an own listing', async () => {
    const { owner, listing } = await createEnquiry();

    expect((await openConversation(owner, 'listing', listing)).body.error.code).toBe('ownEnquiry');
  });

  it('is refused after a block', async () => {
    const { customer, owner, listing } = await createEnquiry();

    await createBlock(owner, customer);

    expect((await openConversation(customer, 'listing', listing)).body.error.code).toBe(
      'messagingUnavailable',
    );
  });

  it.each([
    [0, 200],
    [31, 404],
  ])('answers an ad that is %i days old with %i', async (dayCount, expectedStatus) => {
    const { anna, deniz } = await createMemberPair();
    const ad = { id: await createActiveAd(deniz) };

    advanceTime(dayCount, 'day');

    expect((await openConversation(anna, 'ad', ad)).status).toBe(expectedStatus);
  });
});

describe('a friend’s thread', () => {
  it('is found by the friend’s id', async () => {
    const { anna, deniz, conversationId } = await createFriends();

    expect((await openConversation(anna, 'friend', deniz)).body.id).toBe(conversationId);
  });

  it('is not found for a member who is only a match', async () => {
    const { anna, deniz } = await createMatchedMembers();

    expect((await openConversation(anna, 'friend', deniz)).status).toBe(404);
  });
});
