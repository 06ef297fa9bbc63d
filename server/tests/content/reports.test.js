import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { createListing } from '../support/factories.js';
import { createMember } from '../support/members.js';

function postReport(member, targetType, target) {
  return member.api.post('/reports').send({ targetType, targetId: target.id, reason: 'spam' });
}

describe('POST /reports', () => {
  it('keeps a copy of a tip that its author later deletes', async () => {
    const author = await createMember();
    const { body: tip } = await author.api.post('/tips').send({ text: 'Cheap tours, call me' });
    await postReport(await createMember(), 'tip', tip).expect(201);

    await author.api.delete(`/tips/${tip.id}`);

    expect(JSON.parse((await db('reports').first()).snapshot).text).toBe('Cheap tours, call me');
  });

  it('returns the open report when a member reports twice', async () => {
    const [member, listing] = [await createMember(), await createListing()];

    const firstResponse = await postReport(member, 'listing', listing).expect(201);
    const secondResponse = await postReport(member, 'listing', listing);

    expect(secondResponse.body.id).toBe(firstResponse.body.id);
  });

  it('refuses a target that the member cannot see', async () => {
    const listing = await createListing({ status: 'pending' });

    expect((await postReport(await createMember(), 'listing', listing)).status).toBe(404);
  });
});
