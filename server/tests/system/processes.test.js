import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { countRows, db } from '../../src/db.js';
import { connectSocket, createClient, waitForEvent } from '../support/api.js';
import { createHotel, requestBooking } from '../support/bookingFactories.js';
import { createFriendship } from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { findFreePort } from '../support/ports.js';
import { startReleaseServer } from '../support/processes.js';
import { startRedis } from '../support/services.js';
import { startSmtpServer } from '../support/smtpServer.js';

const POLL_OPTIONS = { timeout: 40_000 };

async function startTwoServers(settings) {
  const redis = await startRedis();
  const servers = await Promise.all(
    range(2).map(() => startReleaseServer({ REDIS_URL: redis.url, ...settings })),
  );
  return { redis, servers };
}

/** Connects a sender to one process and a recipient to the other. */
async function startChat() {
  const { redis, servers } = await startTwoServers();
  const [sender, recipient] = [await createUser(), await createUser()];
  const path = `/conversations/${await createFriendship(sender, recipient)}/messages`;
  const socket = await connectSocket(recipient, servers[1].url);
  const events = [];
  socket.on('message:created', (event) => events.push(event));

  return {
    redis,
    socket,
    sendMessage: (text) =>
      createClient(sender.token, servers[0].url)
        .post(path)
        .send({ text })
        .timeout(5000)
        .expect(201),
    signOutRecipient: () => createClient(recipient.token, servers[0].url).post('/auth/sign-out'),
    listReceivedTexts: () => events.map((event) => event.text),
  };
}

describe('two server processes', { timeout: 120_000 }, () => {
  it('delivers a chat message from one process to the other', async () => {
    const { sendMessage, listReceivedTexts } = await startChat();

    await sendMessage('Merhaba');

    await expect.poll(listReceivedTexts, POLL_OPTIONS).toEqual(['Merhaba']);
  });

  it('closes a socket when its session ends on the other process', async () => {
    const { socket, signOutRecipient } = await startChat();
    const disconnection = waitForEvent(socket, 'disconnect');

    await signOutRecipient();

    expect(await disconnection).toBe('io server disconnect');
  });

  it('accepts messages while Redis is down and delivers them when it returns', async () => {
    const { redis, sendMessage, listReceivedTexts } = await startChat();
    await sendMessage('Before');
    await expect.poll(listReceivedTexts, POLL_OPTIONS).toEqual(['Before']);

    await redis.kill();
    await sendMessage('During');
    await redis.start();
    await sendMessage('After');

    await expect.poll(listReceivedTexts, POLL_OPTIONS).toEqual(['Before', 'During', 'After']);
  });

  it('declines each expired booking once and sends one e-mail for it', async () => {
    const smtpPort = await findFreePort();
    const receivedMails = await startSmtpServer(smtpPort);
    const hotel = await createHotel(await createUser({ email: null }));
    const members = await Promise.all(range(30).map(() => createUser()));
    await Promise.all(members.map((member) => requestBooking(member, hotel)));
    const { servers } = await startTwoServers({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });

    await db('bookings').update({ expiresAt: new Date() });
    await expect
      .poll(() => countRows(db('bookings').where({ status: 'declined' })), POLL_OPTIONS)
      .toBe(30);
    await expect.poll(() => countRows(db('outbox')), POLL_OPTIONS).toBe(0);
    await Promise.all(servers.map((server) => server.stop()));

    expect(receivedMails.map((mail) => mail.to.text).sort()).toEqual(
      members.map((member) => member.email).sort(),
    );
  });
});
