import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { markNotificationsRead } from '../../src/models/notificationModel.js';
import { updateUser } from '../../src/models/userModel.js';
import { listNotifications } from '../support/api.js';
import { fetchAllPages } from '../support/catalog.js';
import { createFriends, createMemberPair, listItems } from '../support/community.js';
import { createPost } from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { createMember } from '../support/members.js';

async function getFriendship(member, otherMember) {
  return (await member.api.get(`/members/${otherMember.id}`)).body.friendship;
}

describe('member search', () => {
  it.each([
    ['isik', 1],
    ['IŞIK', 1],
    ['cag is', 1],
    ['sik', 0],
    ['%', 0],
    ['🙂', 0],
  ])('answers %s with %i results for Işık Çağlar', async (q, expectedCount) => {
    const member = await createMember();
    await createUser({ displayName: 'Işık Çağlar' });

    expect(await fetchAllPages(member.api, '/members', { q })).toHaveLength(expectedCount);
  });

  it('pages through members of the same name', async () => {
    const { anna, deniz } = await createMemberPair();
    const namesake = await createUser({ displayName: deniz.displayName });

    const members = await fetchAllPages(anna.api, '/members', { q: 'deniz', limit: 1 });

    expect(members.map(({ id }) => id)).toEqual([deniz.id, namesake.id]);
  });

  it('suggests only members with public posts in the same city', async () => {
    const { anna, deniz } = await createMemberPair();
    await createPost(deniz);
    await createPost(await createUser(), { audience: 'friends' });
    await createPost(await createUser({ city: 'izmir' }));

    expect(await listItems(anna, '/me/suggestions')).toMatchObject([{ id: deniz.id }]);
  });
});

describe('member profile', () => {
  it('shows no contact', async () => {
    const { anna, deniz } = await createFriends();

    const response = await anna.api.get(`/members/${deniz.id}`).expect(200);

    expect(response.text).not.toContain(deniz.email);
  });

  it('counts no suspended friend or follower', async () => {
    const { anna, deniz } = await createFriends();
    await deniz.api.put(`/members/${anna.id}/follow`);

    await updateUser(db, deniz.id, { suspendedAt: new Date() });

    expect((await anna.api.get(`/members/${anna.id}`)).body).toMatchObject({
      friendCount: 0,
      followerCount: 0,
    });
  });

  it('counts friends, followers and tips', async () => {
    const { anna, deniz } = await createFriends();
    await deniz.api.put(`/members/${anna.id}/follow`);
    await (await createMember()).api.put(`/members/${anna.id}/follow`);

    expect((await anna.api.get(`/members/${anna.id}`)).body).toMatchObject({
      friendCount: 1,
      followerCount: 2,
      tipCount: 0,
    });
  });
});

describe('friendship', () => {
  it('lists a request for its recipient', async () => {
    const { anna, deniz } = await createMemberPair();

    await anna.api.put(`/members/${deniz.id}/friendship`).expect(204);

    expect(await listItems(deniz, '/me/relationships?relation=requests')).toMatchObject([
      { id: anna.id, friendship: 'received' },
    ]);
  });

  it('does not let the sender accept a request', async () => {
    const { anna, deniz } = await createMemberPair();

    await anna.api.put(`/members/${deniz.id}/friendship`);
    await anna.api.put(`/members/${deniz.id}/friendship`);

    expect(await getFriendship(anna, deniz)).toBe('requested');
  });

  it('makes one friendship and one thread of two simultaneous requests', async () => {
    const { anna, deniz } = await createMemberPair();

    await Promise.all([
      anna.api.put(`/members/${deniz.id}/friendship`),
      deniz.api.put(`/members/${anna.id}/friendship`),
    ]);

    expect(await getFriendship(anna, deniz)).toBe('accepted');
    expect(await listItems(deniz, '/conversations')).toMatchObject([{ kind: 'friend' }]);
  });

  it('notifies once when a request is cancelled and repeated', async () => {
    const { anna, deniz } = await createMemberPair();

    for (const method of ['put', 'delete', 'put']) {
      await anna.api[method](`/members/${deniz.id}/friendship`).expect(204);
    }

    expect(await listNotifications(deniz)).toMatchObject([
      { body: 'Anna Keller wants to be your friend.' },
    ]);
  });

  it('notifies of a new request from a former friend', async () => {
    const { anna, deniz } = await createMemberPair();
    await anna.api.put(`/members/${deniz.id}/friendship`);
    await deniz.api.put(`/members/${anna.id}/friendship`);
    await markNotificationsRead(db, { userId: deniz.id });
    await anna.api.delete(`/members/${deniz.id}/friendship`);

    await anna.api.put(`/members/${deniz.id}/friendship`);

    expect(await listNotifications(deniz)).toMatchObject([
      { type: 'friendRequested', isRead: false },
    ]);
  });

  it('ends for both members', async () => {
    const { anna, deniz } = await createFriends();

    await anna.api.delete(`/members/${deniz.id}/friendship`);

    expect(await getFriendship(deniz, anna)).toBe('none');
  });

  it.each(['friendship', 'follow', 'block'])('refuses a %s with oneself', async (action) => {
    const member = await createMember();

    expect((await member.api.put(`/members/${member.id}/${action}`)).body.error.code).toBe(
      'ownProfile',
    );
  });

  it.each(['friendship', 'follow', 'block'])(
    'refuses a %s with an unknown member',
    async (action) => {
      const member = await createMember();

      expect((await member.api.put(`/members/999999999999/${action}`)).status).toBe(404);
    },
  );
});
