import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { exportUserData } from '../../src/services/accountData/communityData.js';
import { listNotifications } from '../support/api.js';
import {
  createMatchedMembers,
  createMeetMember,
  listItems,
  postLocationShare,
  postMessage,
  postSwipe,
  recordEvents,
} from '../support/community.js';
import { buildMeetProfile, createMatch } from '../support/communityFactories.js';
import { createMember } from '../support/members.js';

describe('Meet profile', () => {
  it.each([
    [{ age: 17 }, 'age'],
    [{ minAge: 17 }, 'minAge'],
    [{ minAge: 40, maxAge: 30 }, 'maxAge'],
    [{ hasConsented: false }, 'hasConsented'],
  ])('refuses %o', async (fields, expectedField) => {
    const member = await createMember();

    const response = await member.api
      .put('/meet/profile')
      .send(await buildMeetProfile(member, fields));

    expect(Object.keys(response.body.error.fields)).toEqual([expectedField]);
  });

  it('keeps its id when it is edited', async () => {
    const member = await createMeetMember();

    await member.api
      .put('/meet/profile')
      .send(await buildMeetProfile(member, { age: 18 }))
      .expect(200);

    expect((await member.api.get('/meet/profile')).body.profile).toMatchObject({
      id: member.profile.id,
      age: 18,
    });
  });

  it('must be visible to browse cards', async () => {
    const member = await createMeetMember({ visible: false });

    expect((await member.api.get('/meet/cards')).body.error.code).toBe('meetProfileRequired');
  });

  it('is deleted with its matches and their threads', async () => {
    const { anna, deniz } = await createMatchedMembers();

    await anna.api.delete('/meet/profile').expect(204);

    expect((await anna.api.get('/meet/profile')).body.profile).toBeNull();
    expect(await listItems(deniz, '/conversations')).toEqual([]);
  });
});

describe('Meet cards', () => {
  it.each([
    [{}, 1],
    [{ city: 'izmir' }, 0],
    [{ purpose: 'dating' }, 0],
    [{ visible: false }, 0],
    [{ gender: 'man' }, 0],
    [{ preferredGender: 'man' }, 0],
    [{ age: 40 }, 1],
    [{ age: 41 }, 0],
    [{ minAge: 31 }, 0],
    [{ maxAge: 29 }, 0],
  ])(
    'shows a profile with %o as %i cards to a woman of 30 who looks for women up to 40',
    async (fields, expectedCount) => {
      const member = await createMeetMember({ preferredGender: 'woman', maxAge: 40 });
      await createMeetMember(fields);

      expect(await listItems(member, '/meet/cards')).toHaveLength(expectedCount);
    },
  );

  it('remembers a skip', async () => {
    const [anna, deniz] = [await createMeetMember(), await createMeetMember()];

    await postSwipe(anna, deniz, false).expect(200);

    expect(await listItems(anna, '/meet/cards')).toEqual([]);
  });
});

describe('matches', () => {
  it('keeps a like secret until it is mutual', async () => {
    const [anna, deniz] = [await createMeetMember(), await createMeetMember()];
    const listEvents = await recordEvents(deniz);

    const response = await postSwipe(anna, deniz);

    expect(response.body).toEqual({ conversationId: null });
    expect(await listEvents()).toEqual([]);
    expect(await listNotifications(deniz)).toEqual([]);
  });

  it('makes one match and one thread of two simultaneous likes', async () => {
    const [anna, deniz] = [await createMeetMember(), await createMeetMember()];

    await Promise.all([postSwipe(anna, deniz).expect(200), postSwipe(deniz, anna).expect(200)]);

    const { id } = await db('conversations').first();
    for (const member of [anna, deniz]) {
      expect(await listItems(member, '/meet/matches')).toMatchObject([{ conversationId: id }]);
      expect(await listItems(member, '/conversations')).toMatchObject([{ id, kind: 'match' }]);
    }
  });

  it('does not match again after an unmatch', async () => {
    const { anna, deniz, conversationId } = await createMatchedMembers();

    await anna.api.delete(`/meet/matches/${conversationId}`).expect(204);
    await postSwipe(deniz, anna);

    expect(await listItems(deniz, '/meet/matches')).toEqual([]);
  });

  it('refuses an unmatch by a third member', async () => {
    const { conversationId } = await createMatchedMembers();

    expect(
      (await (await createMember()).api.delete(`/meet/matches/${conversationId}`)).status,
    ).toBe(404);
  });
});

describe('Meet privacy', () => {
  it('exposes the other member’s account in no response or event', async () => {
    const anna = await createMeetMember();
    const deniz = await createMeetMember(
      { displayName: 'Dee' },
      { id: '987654321', displayName: 'Deniz Aksoy' },
    );
    const listEvents = await recordEvents(anna);
    const payloads = [await listItems(anna, '/meet/cards')];
    const conversationId = await createMatch(anna.profile, deniz.profile);
    payloads.push(await listNotifications(anna), (await postSwipe(anna, deniz)).body);
    await postMessage(deniz, conversationId).expect(201);
    await postLocationShare(deniz, conversationId).expect(201);
    const threadPath = `/conversations/${conversationId}`;
    for (const path of [
      '/meet/matches',
      '/notifications',
      '/conversations',
      threadPath,
      `${threadPath}/messages`,
      `${threadPath}/location-shares`,
    ]) {
      payloads.push((await anna.api.get(path).expect(200)).body);
    }
    await anna.api.put(`/meet/cards/${deniz.profile.id}/block`).expect(204);
    payloads.push(
      await listItems(anna, '/blocks'),
      await exportUserData(db, anna.id),
      await listEvents(),
    );

    expect(JSON.stringify(payloads)).toContain(deniz.profile.id);
    expect(JSON.stringify(payloads)).not.toMatch(/987654321|Deniz|userId/);
  });

  it('keeps the Meet name on a block after the profile is deleted', async () => {
    const { anna, deniz } = await createMatchedMembers();
    await anna.api.put(`/meet/cards/${deniz.profile.id}/block`);

    await deniz.api.delete('/meet/profile');

    expect(await listItems(anna, '/blocks')).toMatchObject([
      { displayName: 'Dee', avatar: null, isFromMeet: true },
    ]);
  });
});
