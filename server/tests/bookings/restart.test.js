import { beforeEach, describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { createClient } from '../support/api.js';
import {
  buildBookingInput,
  buildTaxiInput,
  createHotel,
  createTaxiOperator,
} from '../support/bookingFactories.js';
import { createMember } from '../support/members.js';
import { startReleaseServer } from '../support/processes.js';

let owner;
let member;
let hotel;
let operator;

beforeEach(async () => {
  [owner, member] = [await createMember(), await createMember()];
  [hotel, operator] = [await createHotel(owner), await createTaxiOperator(owner)];
});

describe('a server restart', () => {
  it('applies the deadlines that passed while the server was down', async () => {
    const firstServer = await startReleaseServer();
    const client = createClient(member.token, firstServer.url);
    await client.post('/bookings').send(buildBookingInput(hotel)).expect(201);
    await client.post('/taxi').send(buildTaxiInput(operator)).expect(201);
    await firstServer.stop('SIGKILL');
    await db('bookings').update({ expiresAt: new Date() });
    await db('taxiRequests').update({ expiresAt: new Date() });

    await startReleaseServer();

    await expect
      .poll(() => db('bookings').pluck('status'), { timeout: 15_000 })
      .toEqual(['declined']);
    await expect
      .poll(() => db('taxiRequests').pluck('status'), { timeout: 15_000 })
      .toEqual(['expired']);
  });
});
