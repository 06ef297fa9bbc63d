import { describe, expect, it } from 'vitest';
import { listNotifications } from '../support/api.js';
import {
  blockMember,
  createFriends,
  createMemberPair,
  listItems,
  postMessage,
  recordEvents,
  sendEnquiry,
} from '../support/community.js';
import { createPost } from '../support/communityFactories.js';

describe('a blocked member', () => {
  it('cannot like a post that is already on screen', async () => {
    const { anna, deniz } = await createFriends();
    const post = await createPost(anna);
    await blockMember(anna, deniz);
    const listEvents = await recordEvents(anna);

    await deniz.api.put(`/posts/${post.id}/like`).expect(404);

    expect((await anna.api.get(`/posts/${post.id}`)).body.likeCount).toBe(0);
    expect(await listNotifications(anna)).toEqual([]);
    expect(await listEvents()).toEqual([]);
  });

  it('cannot comment', async () => {
    const { anna, deniz } = await createFriends();
    const post = await createPost(anna);
    await blockMember(anna, deniz);

    expect(
      (await deniz.api.post(`/posts/${post.id}/comments`).send({ text: 'Hello' })).status,
    ).toBe(404);
  });

  it.each(['friendship', 'follow'])('cannot start a %s', async (action) => {
    const { anna, deniz } = await createMemberPair();
    await blockMember(anna, deniz);

    expect((await deniz.api.put(`/members/${anna.id}/${action}`)).status).toBe(404);
  });

  it('cannot reach the blocker’s socket through an enquiry', async () => {
    const { anna, deniz } = await createMemberPair();
    const conversationId = await sendEnquiry(deniz, anna);
    await blockMember(anna, deniz);
    const listEvents = await recordEvents(anna);

    await postMessage(deniz, conversationId).expect(404);

    expect(await listEvents()).toEqual([]);
  });

  it('can neither list nor delete the block', async () => {
    const { anna, deniz } = await createMemberPair();
    await blockMember(anna, deniz);
    const [block] = await listItems(anna, '/blocks');

    expect(await listItems(deniz, '/blocks')).toEqual([]);
    expect((await deniz.api.delete(`/blocks/${block.id}`)).status).toBe(404);
  });

  it('is visible but no longer a friend after the block is deleted', async () => {
    const { anna, deniz } = await createFriends();
    await blockMember(anna, deniz);
    const [block] = await listItems(anna, '/blocks');

    await anna.api.delete(`/blocks/${block.id}`).expect(204);

    expect((await anna.api.get(`/members/${deniz.id}`)).body.friendship).toBe('none');
  });
});
