import { describe, expect, it } from 'vitest';
import { setSenders } from '../../src/senders/registry.js';
import { createMember } from '../support/members.js';
import { fakeSenders } from '../support/messages.js';

function setToggle(member, topic, channel, isEnabled) {
  return member.api.patch('/notifications/settings').send({ topic, channel, isEnabled });
}

describe('notification settings', () => {
  it('starts with SMS on for bookings only', async () => {
    const member = await createMember({ phone: '+905320001122' });

    const { topics } = (await member.api.get('/notifications/settings')).body;

    expect(Object.keys(topics).filter((topic) => topics[topic].sms)).toEqual(['bookings']);
  });

  it('refuses to turn off the last channel for bookings', async () => {
    const member = await createMember();
    await setToggle(member, 'bookings', 'email', false).expect(200);

    expect((await setToggle(member, 'bookings', 'push', false)).body.error.code).toBe(
      'lastChannel',
    );
  });

  it('keeps one channel for bookings under simultaneous requests', async () => {
    const member = await createMember();

    const responses = await Promise.all(
      ['email', 'push'].map((channel) => setToggle(member, 'bookings', channel, false)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
  });

  it('does not count a channel that has no sender', async () => {
    setSenders({ email: fakeSenders.email });

    expect(
      (await setToggle(await createMember(), 'bookings', 'email', false)).body.error.code,
    ).toBe('lastChannel');
  });

  it('allows every channel of another topic to be off', async () => {
    const response = await setToggle(await createMember(), 'messages', 'push', false);

    expect(response.body.topics.messages).toEqual({ sms: false, email: false, push: false });
  });

  it('refuses SMS without a verified phone number', async () => {
    expect((await setToggle(await createMember(), 'favorites', 'sms', true)).body.error.code).toBe(
      'channelUnavailable',
    );
  });
});
