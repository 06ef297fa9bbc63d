import { countBy, range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { insertTicketMessage } from '../../src/models/ticketModel.js';
import { listNotifications } from '../support/api.js';
import { fetchAllPages } from '../support/catalog.js';
import { createPhoto } from '../support/factories.js';
import { createMember, createModerator } from '../support/members.js';

const TICKET = { subject: 'Wrong pin', text: 'The pin is one street away.' };

async function openTicket({ hasScreenshot = false } = {}) {
  const [member, moderator] = [await createMember(), await createModerator()];
  const screenshotId = hasScreenshot ? (await createPhoto(member)).id : undefined;
  const { body: ticket } = await member.api
    .post('/tickets')
    .send({ ...TICKET, screenshotId })
    .expect(201);
  return { member, moderator, ticket, path: `/tickets/${ticket.id}` };
}

describe('tickets', () => {
  it('shows a moderator’s reply and notifies the member', async () => {
    const { member, moderator, path } = await openTicket();

    await moderator.api.post(`/moderation${path}/messages`).send({ text: 'Moved.' });

    expect((await member.api.get(path)).body).toMatchObject({
      status: 'answered',
      messages: [{ from: 'member' }, { from: 'moderator', text: 'Moved.' }],
    });
    expect(await listNotifications(member)).toMatchObject([{ type: 'ticketAnswered', link: path }]);
  });

  it('returns an answered ticket to the queue when the member replies', async () => {
    const { member, moderator, path } = await openTicket();
    await moderator.api.post(`/moderation${path}/messages`).send({ text: 'Moved.' });
    expect((await moderator.api.get('/moderation/tickets')).body.items).toEqual([]);

    await member.api.post(`${path}/messages`).send({ text: 'Still wrong.' });

    expect((await moderator.api.get('/moderation/tickets')).body.items).toMatchObject([
      { lastText: 'Still wrong.' },
    ]);
  });

  it('lists the oldest open ticket first', async () => {
    const { ticket: firstTicket } = await openTicket();
    const { ticket: secondTicket, moderator } = await openTicket();

    const tickets = await fetchAllPages(moderator.api, '/moderation/tickets', { limit: 1 });

    expect(tickets.map(({ id }) => id)).toEqual([firstTicket.id, secondTicket.id]);
  });

  it('refuses a reply to a closed ticket', async () => {
    const { member, path } = await openTicket();
    await member.api.post(`${path}/close`).expect(204);

    const response = await member.api.post(`${path}/messages`).send({ text: 'One more thing.' });

    expect(response.body.error.code).toBe('ticketClosed');
  });

  it('logs a moderator’s reply and closing', async () => {
    const { moderator, path } = await openTicket();

    await moderator.api.post(`/moderation${path}/messages`).send({ text: 'Moved.' });
    await moderator.api.post(`/moderation${path}/close`);

    expect(await db('moderationActions').orderBy('id').pluck('action')).toEqual(['reply', 'close']);
  });

  it('hides a ticket from other members', async () => {
    const { path } = await openTicket();
    const { api } = await createMember();

    expect((await api.get('/tickets')).body.items).toEqual([]);
    expect((await api.get(path)).status).toBe(404);
    expect((await api.post(`${path}/messages`).send({ text: 'Hello' })).status).toBe(404);
    expect((await api.post(`${path}/close`)).status).toBe(404);
  });

  it('refuses another member’s upload as a screenshot', async () => {
    const photo = await createPhoto(await createMember());
    const member = await createMember();

    const response = await member.api.post('/tickets').send({ ...TICKET, screenshotId: photo.id });

    expect(response.body.error.code).toBe('uploadNotFound');
  });

  it('opens 10 of 12 simultaneous tickets', async () => {
    const member = await createMember();

    const responses = await Promise.all(
      range(12).map(() => member.api.post('/tickets').send(TICKET)),
    );

    expect(countBy(responses, 'status')).toEqual({ 201: 10, 409: 2 });
  });

  it('refuses a 101st message', async () => {
    const { member, ticket, path } = await openTicket();
    for (const index of range(99)) {
      await insertTicketMessage(db, {
        ticketId: ticket.id,
        senderRole: 'member',
        text: `${index}`,
      });
    }

    const response = await member.api.post(`${path}/messages`).send({ text: 'One more thing.' });

    expect(response.body.error.code).toBe('ticketFull');
  });

  it('exports a member’s tickets with their messages', async () => {
    const { member } = await openTicket();

    expect((await member.api.get('/me/export')).body.tickets).toMatchObject([
      { messages: [{ text: TICKET.text }] },
    ]);
  });

  it('releases screenshots when the account is deleted', async () => {
    const { member } = await openTicket({ hasScreenshot: true });

    await member.api.delete('/me').expect(204);

    expect(await db('media')).toEqual([]);
  });
});
