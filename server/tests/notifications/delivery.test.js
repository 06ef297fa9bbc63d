import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { createEmailSender } from '../../src/senders/emailSender.js';
import { setSenders } from '../../src/senders/registry.js';
import { enqueueNotification } from '../../src/services/notificationService.js';
import { deliverOutbox } from '../../src/services/outboxService.js';
import { createSession } from '../../src/services/sessionService.js';
import { connectSocket, createClient, listNotifications, waitForEvent } from '../support/api.js';
import { advanceTime } from '../support/clock.js';
import { createBlock } from '../support/factories.js';
import { createMember } from '../support/members.js';
import { deliverMessages, fakeSenders, sentMessages } from '../support/messages.js';
import { findFreePort } from '../support/ports.js';
import { startSmtpServer } from '../support/smtpServer.js';

function buildNotification(user, fields) {
  return {
    userId: user.id,
    topic: 'favorites',
    type: 'favoriteUpdated',
    params: { name: 'Lodos' },
    link: '/listings/1',
    ...fields,
  };
}

function notifyUser(user, fields) {
  return db.transaction((transaction) =>
    enqueueNotification(transaction, buildNotification(user, fields)),
  );
}

async function configureSmtpSender() {
  const port = await findFreePort();
  setSenders({
    email: createEmailSender({ smtpUrl: `smtp://127.0.0.1:${port}`, from: 'app@turkuaz.test' }),
  });
  return port;
}

describe('delivery', () => {
  it('sends on each enabled channel', async () => {
    const member = await createMember({ phone: '+905320001122' });
    await member.api.put('/me/push-token').send({ pushToken: 'device-1' });

    await notifyUser(member, { topic: 'bookings' });

    const addresses = (await deliverMessages()).map((message) => message.to);
    expect(addresses.sort()).toEqual([member.phone, member.email, 'device-1'].sort());
  });

  it('writes in the recipient’s language', async () => {
    await notifyUser(await createMember({ language: 'tr' }));

    expect(await deliverMessages()).toMatchObject([{ title: 'Lodos güncellendi' }]);
  });

  it('delivers a notification that a process without senders wrote', async () => {
    setSenders({});
    await notifyUser(await createMember());

    setSenders(fakeSenders);

    expect(await deliverMessages()).toMatchObject([{ channel: 'email' }]);
  });

  it('sends nothing if the transaction rolls back', async () => {
    const member = await createMember();
    const transaction = await db.transaction();

    await enqueueNotification(transaction, buildNotification(member));
    await transaction.rollback();

    expect(await deliverMessages()).toEqual([]);
  });

  it('sends once when two workers run at the same time', async () => {
    await notifyUser(await createMember());

    await Promise.all([deliverOutbox(), deliverOutbox()]);

    expect(sentMessages).toHaveLength(1);
  });

  it('delivers an e-mail after SMTP recovers', async () => {
    const smtpPort = await configureSmtpSender();
    await notifyUser(await createMember());
    await deliverOutbox();

    const receivedMails = await startSmtpServer(smtpPort);
    advanceTime(1, 'minute');
    await deliverOutbox();

    expect(receivedMails).toMatchObject([{ subject: 'Lodos was updated' }]);
  });

  it('sends one push to a device although another device’s token is refused', async () => {
    const member = await createMember();
    const secondApi = createClient(await createSession(db, member.id));
    await member.api.put('/me/push-token').send({ pushToken: 'device-1' });
    await secondApi.put('/me/push-token').send({ pushToken: 'device-2' });
    setSenders({
      push: {
        send: (message) =>
          message.to === 'device-2'
            ? Promise.reject(new Error('Unregistered token'))
            : fakeSenders.push.send(message),
      },
    });
    await notifyUser(member, { topic: 'messages' });

    await deliverOutbox();
    advanceTime(1, 'minute');

    expect(await deliverMessages()).toMatchObject([{ to: 'device-1' }]);
  });

  it('keeps HTML and a line break in a name as text', async () => {
    const receivedMails = await startSmtpServer(await configureSmtpSender());
    await notifyUser(await createMember(), {
      params: { name: '<b>Lodos</b>\nBcc: x@turkuaz.test' },
    });

    await deliverOutbox();

    const [mail] = receivedMails;
    expect(mail).toMatchObject({
      subject: '<b>Lodos</b> Bcc: x@turkuaz.test was updated',
      html: false,
    });
    expect(mail.text).toContain('<b>Lodos</b>');
  });

  it('keeps translation syntax in a name as text', async () => {
    await notifyUser(await createMember(), { params: { name: '$t(errors.internal) {{name}} $&' } });

    expect(await deliverMessages()).toMatchObject([
      { title: '$t(errors.internal) {{name}} $& was updated' },
    ]);
  });

  it('stops pushes to a device after sign-out', async () => {
    const member = await createMember();
    await member.api.put('/me/push-token').send({ pushToken: 'device-1' });
    await member.api.post('/auth/sign-out');

    await notifyUser(member, { topic: 'messages' });

    expect(await deliverMessages()).toEqual([]);
  });

  it('stops pushes to a device when a second member registers it', async () => {
    const [firstMember, secondMember] = [await createMember(), await createMember()];
    await firstMember.api.put('/me/push-token').send({ pushToken: 'device-1' });
    await secondMember.api.put('/me/push-token').send({ pushToken: 'device-1' });

    await notifyUser(firstMember, { topic: 'messages' });

    expect(await deliverMessages()).toEqual([]);
  });
});

describe('inbox', () => {
  it('tells the member’s sockets about a new notification', async () => {
    const member = await createMember();
    const event = waitForEvent(await connectSocket(member), 'resource:changed');

    await notifyUser(member);

    expect(await event).toEqual({ resource: 'notifications' });
  });

  it('excludes a read notification from the unread count', async () => {
    const member = await createMember();
    await notifyUser(member);
    await notifyUser(member);
    const [notification] = await listNotifications(member);

    await member.api.post(`/notifications/${notification.id}/read`);

    expect((await member.api.get('/me/badges')).body.notificationCount).toBe(1);
  });

  it('deletes an own notification', async () => {
    const member = await createMember();
    await notifyUser(member);
    const [notification] = await listNotifications(member);

    await member.api.delete(`/notifications/${notification.id}`);

    expect(await listNotifications(member)).toEqual([]);
  });

  it('refuses to delete another member’s notification', async () => {
    const [member, otherMember] = [await createMember(), await createMember()];
    await notifyUser(member);
    const [notification] = await listNotifications(member);

    expect((await otherMember.api.delete(`/notifications/${notification.id}`)).status).toBe(404);
  });

  it('hides the earlier notifications of a blocked actor', async () => {
    const [member, actor] = [await createMember(), await createMember()];
    await notifyUser(member, { actorId: actor.id });

    await createBlock(member, actor);

    expect(await listNotifications(member)).toEqual([]);
  });

  it('sends nothing for a blocked actor', async () => {
    const [member, actor] = [await createMember(), await createMember()];
    await createBlock(member, actor);

    await notifyUser(member, { actorId: actor.id });

    expect(await deliverMessages()).toEqual([]);
  });
});
