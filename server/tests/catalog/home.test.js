import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { insertTip } from '../../src/models/tipModel.js';
import { guestApi } from '../support/api.js';
import { setTime } from '../support/clock.js';
import { createBlock, createListings } from '../support/factories.js';
import { createEvent } from '../support/guideFactories.js';
import { createMember } from '../support/members.js';

describe('GET /home', () => {
  it('returns the city’s sights, today’s events and latest tips', async () => {
    setTime('2099-07-10T08:00:00Z');
    const member = await createMember();
    await createListings([{ category: 'entertainment', name: 'Galata' }, {}]);
    await createEvent({ title: 'Today' });
    await createEvent({ startsAt: '2099-07-11T17:00:00Z', endsAt: '2099-07-11T19:00:00Z' });
    await insertTip(db, { userId: member.id, city: 'istanbul', text: 'Take the ferry.' });

    const { body } = await guestApi.get('/home?city=istanbul');

    expect(body).toMatchObject({
      sights: [{ name: 'Galata' }],
      events: [{ title: 'Today' }],
      tips: [{ text: 'Take the ferry.' }],
    });
  });

  it('hides the tips of a blocked member', async () => {
    const [member, author] = [await createMember(), await createMember()];
    await insertTip(db, { userId: author.id, city: 'istanbul', text: 'Take the ferry.' });
    await createBlock(member, author);

    expect((await member.api.get('/home?city=istanbul')).body.tips).toEqual([]);
  });
});
