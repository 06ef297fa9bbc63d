import { countBy, range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { setSenders } from '../../src/senders/registry.js';
import { createClient, guestApi } from '../support/api.js';
import { advanceTime } from '../support/clock.js';
import { createMember } from '../support/members.js';
import { fakeSenders, getLatestCode, sentMessages } from '../support/messages.js';

const EMAIL_CONTACT = { email: 'ilker@turkuaz.test' };

function requestCode(contact = EMAIL_CONTACT) {
  return guestApi.post('/auth/request').send(contact);
}

function verifyCode(code, contact = EMAIL_CONTACT) {
  return guestApi.post('/auth/verify').send({ ...contact, code });
}

async function signIn(contact = EMAIL_CONTACT) {
  await requestCode(contact).expect(200);
  const response = await verifyCode(getLatestCode(), contact).expect(200);
  return response.body;
}

function getWrongCode() {
  return getLatestCode() === '000000' ? '000001' : '000000';
}

describe('sign-in', () => {
  it('creates an account with a working token', async () => {
    const { token } = await signIn();

    const response = await createClient(token).get('/me');

    expect(response.body).toMatchObject({ ...EMAIL_CONTACT, displayName: '', role: 'member' });
  });

  it.each(['0 (532) 000 11 22', '+90 0532 000 11 22', '0090 532 000 11 22', '5320001122'])(
    'finds the account of phone "%s"',
    async (phone) => {
      const member = await createMember({ phone: '+905320001122' });

      expect((await signIn({ phone })).user.id).toBe(member.id);
    },
  );

  it.each(['ILKER@Turkuaz.Test', 'İlker@turkuaz.test', 'ilker@turkuaz.test '])(
    'finds the account of e-mail "%s"',
    async (email) => {
      const member = await createMember(EMAIL_CONTACT);

      expect((await signIn({ email })).user.id).toBe(member.id);
    },
  );

  it('accepts a foreign mobile number', async () => {
    expect((await signIn({ phone: '+49 151 2345 6789' })).user.phone).toBe('+4915123456789');
  });

  it.each([
    [{ phone: '12345' }, 'invalidPhone'],
    [{ email: 'a@turkuaz.test, b@turkuaz.test' }, 'invalidEmail'],
    [{}, 'contactRequired'],
  ])('refuses the contact %o', async (contact, expectedCode) => {
    expect((await requestCode(contact)).body.error.code).toBe(expectedCode);
  });

  it('does not store the code', async () => {
    await requestCode();

    expect(Object.values(await db('verificationCodes').first())).not.toContain(getLatestCode());
  });

  it('does not store the token', async () => {
    const { token } = await signIn();

    expect(Object.values(await db('sessions').first())).not.toContain(token);
  });

  it('accepts a code only once', async () => {
    await signIn();

    expect((await verifyCode(getLatestCode())).body.error.code).toBe('codeExpired');
  });

  it('refuses a code after 10 minutes', async () => {
    await requestCode();
    advanceTime(10, 'minute');

    expect((await verifyCode(getLatestCode())).body.error.code).toBe('codeExpired');
  });

  it('checks only five of twenty simultaneous wrong codes', async () => {
    await requestCode();

    const responses = await Promise.all(range(20).map(() => verifyCode(getWrongCode())));

    expect(countBy(responses, 'body.error.code')).toEqual({ wrongCode: 5, tooManyAttempts: 15 });
  });

  it('refuses the correct code after five wrong ones', async () => {
    await requestCode();
    await Promise.all(range(5).map(() => verifyCode(getWrongCode())));

    expect((await verifyCode(getLatestCode())).body.error.code).toBe('tooManyAttempts');
  });
});

describe('code requests', () => {
  it('sends one code for simultaneous requests', async () => {
    await Promise.all(range(4).map(() => requestCode()));

    expect(sentMessages).toHaveLength(1);
  });

  it('answers alike whether or not an account exists', async () => {
    const { email } = await createMember();

    const responses = [await requestCode({ email }), await requestCode()];

    expect(responses.map(({ body }) => body)).toEqual([
      { contact: email, resendAfterSeconds: 60 },
      { contact: EMAIL_CONTACT.email, resendAfterSeconds: 60 },
    ]);
  });

  it('allows a new request at once if the code could not be sent', async () => {
    setSenders({ email: { send: () => Promise.reject(new Error('SMTP connection refused')) } });
    await requestCode().expect(503);
    setSenders(fakeSenders);

    expect((await requestCode()).status).toBe(200);
  });

  it('sends a new code after 60 seconds', async () => {
    await requestCode();
    advanceTime(60, 'second');

    expect((await requestCode()).status).toBe(200);
  });

  it('refuses a sixth code for one contact within an hour', async () => {
    for (let count = 0; count < 5; count += 1) {
      await requestCode().expect(200);
      advanceTime(60, 'second');
    }

    expect((await requestCode()).body.error.code).toBe('tooManyRequests');
  });

  it('refuses a 31st code for one IP address within an hour', async () => {
    for (const index of range(30)) {
      await requestCode({ email: `member${index}@turkuaz.test` }).expect(200);
    }

    expect((await requestCode()).status).toBe(429);
  });

  it('refuses a phone number if the server has no SMS sender', async () => {
    setSenders({ email: fakeSenders.email });

    expect((await requestCode({ phone: '05320001122' })).body.error.code).toBe('smsUnavailable');
  });
});
