import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { expireLocationShares } from '../../src/services/locationShareService.js';
import { suspendMember } from '../../src/services/suspensionService.js';
import { connectSocket, waitForEvent } from '../support/api.js';
import { advanceTime } from '../support/clock.js';
import {
  createFriends,
  createMatchedMembers,
  listItems,
  postLocationShare,
} from '../support/community.js';
import { createModerator } from '../support/members.js';

const NEXT_POSITION = { lat: 41.025631, lng: 28.974169 };

async function startShare(createPair = createFriends) {
  const { anna, deniz, conversationId } = await createPair();
  const { body: share } = await postLocationShare(anna, conversationId).expect(201);
  const listShares = () => listItems(deniz, `/conversations/${conversationId}/location-shares`);
  return { anna, deniz, conversationId, share, listShares };
}

function putPosition(member, share) {
  return member.api.put(`/location-shares/${share.id}/position`).send(NEXT_POSITION);
}

describe('live location', () => {
  it.each([
    [15, 201],
    [60, 201],
    [480, 201],
    [30, 400],
  ])('answers a duration of %i minutes with %i', async (minutes, expectedStatus) => {
    const { anna, conversationId } = await createFriends();

    expect((await postLocationShare(anna, conversationId, minutes)).status).toBe(expectedStatus);
  });

  it('gives the friend the latest position', async () => {
    const { anna, deniz, share, listShares } = await startShare();
    advanceTime(30, 'second');
    const update = waitForEvent(await connectSocket(deniz), 'location:updated');

    await putPosition(anna, share).expect(204);

    expect(await update).toMatchObject({ ...NEXT_POSITION, isOwn: false });
    expect(await listShares()).toMatchObject([NEXT_POSITION]);
  });

  it('refuses a position 20 s after the previous one', async () => {
    const { anna, share } = await startShare();

    advanceTime(20, 'second');

    expect((await putPosition(anna, share)).status).toBe(429);
  });

  it('ends on time without the job', async () => {
    const { listShares } = await startShare();

    advanceTime(15, 'minute');

    expect(await listShares()).toEqual([]);
  });

  it('refuses a position a minute after the expiry', async () => {
    const { anna, share } = await startShare();

    advanceTime(16, 'minute');

    expect((await putPosition(anna, share)).body.error.code).toBe('locationShareEnded');
  });

  it('tells the friend and erases the position at the expiry', async () => {
    const { deniz, share } = await startShare();
    advanceTime(15, 'minute');
    const ending = waitForEvent(await connectSocket(deniz), 'location:ended');

    await expireLocationShares();

    expect((await ending).id).toBe(share.id);
    expect(await db('locationShares')).toEqual([]);
  });

  it('keeps running until the expiry', async () => {
    const { listShares } = await startShare();
    advanceTime(14, 'minute');

    await expireLocationShares();

    expect(await listShares()).toHaveLength(1);
  });

  it.each([
    ['Stop', createFriends, ({ anna, share }) => anna.api.delete(`/location-shares/${share.id}`)],
    [
      'unfriending',
      createFriends,
      ({ anna, deniz }) => deniz.api.delete(`/members/${anna.id}/friendship`),
    ],
    ['sign-out', createFriends, ({ anna }) => anna.api.post('/auth/sign-out')],
    ['a block', createFriends, ({ anna, deniz }) => anna.api.put(`/members/${deniz.id}/block`)],
    [
      'a block in Meet',
      createMatchedMembers,
      ({ anna, deniz }) => anna.api.put(`/meet/cards/${deniz.profile.id}/block`),
    ],
    [
      'unmatching',
      createMatchedMembers,
      ({ deniz, conversationId }) => deniz.api.delete(`/meet/matches/${conversationId}`),
    ],
  ])('is ended and erased by %s', async (_title, createPair, sendRequest) => {
    const testContext = await startShare(createPair);
    const ending = waitForEvent(await connectSocket(testContext.deniz), 'location:ended');

    await sendRequest(testContext).expect(204);

    expect((await ending).id).toBe(testContext.share.id);
    expect(await db('locationShares')).toEqual([]);
  });

  it('is erased by a suspension of its sender', async () => {
    const { anna, listShares } = await startShare();
    const moderator = await createModerator();

    await suspendMember({ userId: anna.id, moderatorId: moderator.id, reason: 'Spam.' });

    expect(await listShares()).toEqual([]);
  });

  it('replaces the member’s earlier share in the thread', async () => {
    const { anna, conversationId, listShares } = await startShare();

    const { body: newShare } = await postLocationShare(anna, conversationId, 60);

    expect(await listShares()).toMatchObject([{ id: newShare.id }]);
  });

  it('cannot be changed by its recipient', async () => {
    const { deniz, share, listShares } = await startShare();
    advanceTime(1, 'minute');

    await putPosition(deniz, share).expect(409);
    await deniz.api.delete(`/location-shares/${share.id}`);

    expect(await listShares()).toEqual([{ ...share, isOwn: false }]);
  });
});
