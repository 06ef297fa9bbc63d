import { describe, expect, it } from 'vitest';
import { connectSocket, guestApi, waitForEvent } from '../support/api.js';
import { fetchAllPages } from '../support/catalog.js';
import { advanceTime } from '../support/clock.js';
import { createMember, createModerator } from '../support/members.js';
import { deliverMessages, getLatestCode } from '../support/messages.js';

function suspendMember(moderator, member) {
  return moderator.api
    .put(`/moderation/suspensions/${member.id}`)
    .send({ reason: 'Repeated spam' });
}

async function signIn({ email }) {
  await guestApi.post('/auth/request').send({ email });
  return guestApi.post('/auth/verify').send({ email, code: getLatestCode() });
}

describe('suspension', () => {
  it('ends the member’s sessions', async () => {
    const member = await createMember();

    await suspendMember(await createModerator(), member);

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it('closes the member’s sockets', async () => {
    const member = await createMember();
    const disconnection = waitForEvent(await connectSocket(member), 'disconnect');

    await suspendMember(await createModerator(), member);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('refuses sign-in with the reason', async () => {
    const member = await createMember();

    await suspendMember(await createModerator(), member);

    expect((await signIn(member)).body.error.message).toBe(
      'Your account is suspended: Repeated spam',
    );
  });

  it('e-mails the reason to the member', async () => {
    const member = await createMember();

    await suspendMember(await createModerator(), member);

    expect(await deliverMessages()).toMatchObject([
      { to: member.email, body: 'Reason: Repeated spam' },
    ]);
  });

  it('allows sign-in after the member is restored', async () => {
    const [moderator, member] = [await createModerator(), await createMember()];
    await suspendMember(moderator, member);
    const [suspension] = (await moderator.api.get('/moderation/suspensions')).body.items;

    await moderator.api.delete(`/moderation/suspensions/${suspension.id}`);

    expect((await signIn(member)).status).toBe(200);
  });

  it('lists the latest suspension first', async () => {
    const [moderator, olderMember, newerMember] = [
      await createModerator(),
      await createMember(),
      await createMember(),
    ];
    await suspendMember(moderator, newerMember);
    advanceTime(1, 'minute');
    await suspendMember(moderator, olderMember);

    const suspensions = await fetchAllPages(moderator.api, '/moderation/suspensions', { limit: 1 });

    expect(suspensions.map(({ id }) => id)).toEqual([olderMember.id, newerMember.id]);
  });

  it('refuses to suspend a moderator', async () => {
    expect(
      (await suspendMember(await createModerator(), await createModerator())).body.error.code,
    ).toBe('moderatorNotSuspendable');
  });
});
