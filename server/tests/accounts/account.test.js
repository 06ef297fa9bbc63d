import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { connectSocket, guestApi, waitForEvent } from '../support/api.js';
import { createPhoto } from '../support/factories.js';
import { createMember } from '../support/members.js';
import { getLatestCode } from '../support/messages.js';
import { runScript } from '../support/processes.js';

async function addPhone(member, phone) {
  await guestApi.post('/auth/request').send({ phone }).expect(200);
  return member.api.post('/me/contacts').send({ phone, code: getLatestCode() });
}

describe('profile', () => {
  it.each(['Işıl Çağlayan', 'Мария Орлова', 'عمر حداد', 'Anna 🌷'])(
    'stores the display name "%s" unchanged',
    async (displayName) => {
      const member = await createMember();

      await member.api.patch('/me').send({ displayName });

      expect((await member.api.get('/me')).body.displayName).toBe(displayName);
    },
  );

  it.each([{ displayName: '   ' }, { role: 'moderator' }, {}])(
    'refuses the change %o',
    async (changes) => {
      const member = await createMember();

      expect((await member.api.patch('/me').send(changes)).status).toBe(400);
    },
  );

  it('sets an own upload as the avatar', async () => {
    const member = await createMember();
    const photo = await createPhoto(member);

    const response = await member.api.patch('/me').send({ avatarId: photo.id });

    expect(response.body.avatar.id).toBe(photo.id);
  });

  it('refuses another member’s upload as the avatar', async () => {
    const member = await createMember();
    const photo = await createPhoto(await createMember());

    const response = await member.api.patch('/me').send({ avatarId: photo.id });

    expect(response.body.error.code).toBe('uploadNotFound');
  });
});

describe('second contact', () => {
  it('adds a verified phone number and turns SMS on', async () => {
    const response = await addPhone(await createMember(), '0532 000 11 22');

    expect(response.body).toMatchObject({ phone: '+905320001122', notifyChannels: { sms: true } });
  });

  it('refuses the contact of another account', async () => {
    await createMember({ phone: '+905320001122' });

    const response = await addPhone(await createMember(), '0532 000 11 22');

    expect(response.body.error.code).toBe('contactInUse');
  });
});

describe('sessions', () => {
  it('revokes the token on sign-out', async () => {
    const member = await createMember();

    await member.api.post('/auth/sign-out');

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it('closes the sockets on sign-out', async () => {
    const member = await createMember();
    const disconnection = waitForEvent(await connectSocket(member), 'disconnect');

    await member.api.post('/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
  });

  it('refuses a socket with an unknown token', async () => {
    await expect(connectSocket({ token: 'unknown' })).rejects.toThrow('signInRequired');
  });
});

describe('moderator:add', () => {
  it('creates a moderator account', async () => {
    await runScript(['scripts/addModerator.js', 'Ece@Turkuaz.test']);

    expect(await db('users').first()).toMatchObject({
      email: 'ece@turkuaz.test',
      role: 'moderator',
    });
  });

  it('fails for an invalid address', async () => {
    const result = await runScript(['scripts/addModerator.js', 'ece']);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Invalid e-mail address'),
    });
  });
});
