import { range } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { expireTaxiRequests } from '../../src/services/taxiStatusService.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { guestApi, listNotifications } from '../support/api.js';
import {
  buildTaxiInput,
  createTaxiOperator,
  GALATA,
  requestTaxi,
} from '../support/bookingFactories.js';
import { advanceTime, setTime } from '../support/clock.js';
import { createMember } from '../support/members.js';

const ANKARA = { lat: 39.92, lng: 32.85, text: 'Kızılay, Ankara' };

let owner;
let member;
let operator;

beforeEach(async () => {
  setTime('2027-07-01T09:00:00Z');
  [owner, member] = [await createMember(), await createMember()];
  operator = await createTaxiOperator(owner);
});

function postTaxiRequest(fields) {
  return member.api.post('/taxi').send(buildTaxiInput(operator, fields));
}

function postAction(user, { id }, action) {
  const body = action === 'accept' ? { plate: '34 tkz 07', arrivalMinutes: 6 } : undefined;
  return user.api.post(`/taxi/${id}/${action}`).send(body);
}

describe('taxi operators', () => {
  it('lists those within 100 km, on duty first', async () => {
    const { lat, lng } = GALATA;
    await createTaxiOperator(owner, { name: 'Off duty', lat, lng, isOnDuty: false });
    await createTaxiOperator(owner, { name: 'Too far', lat: ANKARA.lat, lng: ANKARA.lng });

    const response = await guestApi.get('/taxi-operators').query({ lat, lng });

    expect(response.body.items.map(({ listing }) => listing.name)).toEqual([
      'Meydan Taksi',
      'Off duty',
    ]);
  });

  it('takes no requests off duty', async () => {
    await owner.api.patch(`/listings/${operator.id}`).send({ isOnDuty: false });

    expect((await postTaxiRequest()).body.error.code).toBe('operatorOffDuty');
  });
});

describe('requesting a taxi', () => {
  it.each([
    ['pickupTooFar', { pickup: ANKARA }],
    ['outsideTurkey', { dropoff: { lat: 51.5, lng: 0, text: 'London' } }],
    ['pickupTimeOutOfRange', { when: '2027-07-08T09:01:00Z' }],
    ['pickupTimeOutOfRange', { when: '2027-07-01T08:00:00Z' }],
  ])('is refused with %s for %o', async (expectedCode, fields) => {
    expect((await postTaxiRequest(fields)).body.error.code).toBe(expectedCode);
  });

  it('creates one of simultaneous requests for now', async () => {
    const responses = await Promise.all(range(5).map(() => postTaxiRequest()));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  });

  it('accepts a request 7 days ahead beside one for now', async () => {
    await postTaxiRequest();

    expect((await postTaxiRequest({ when: addToNow(7, 'day') })).body.isScheduled).toBe(true);
  });

  it('answers a retry with the first request', async () => {
    const first = await postTaxiRequest({ clientKey: 'taxi-key-1' }).expect(201);

    expect((await postTaxiRequest({ clientKey: 'taxi-key-1' })).body.id).toBe(first.body.id);
  });
});

describe('a sent taxi request', () => {
  let taxiRequest;

  beforeEach(async () => {
    taxiRequest = await requestTaxi(member, operator);
  });

  it('gets a plate and an arrival time when accepted', async () => {
    expect((await postAction(owner, taxiRequest, 'accept')).body).toMatchObject({
      status: 'accepted',
      plate: '34 TKZ 07',
      estimatedArrivalAt: '2027-07-01T09:06:00.000Z',
    });
  });

  it('notifies the member of each step', async () => {
    for (const action of ['accept', 'arrive', 'finish']) {
      await postAction(owner, taxiRequest, action).expect(200);
    }

    expect((await listNotifications(member)).map(({ type }) => type)).toEqual([
      'taxiDone',
      'taxiArrived',
      'taxiAccepted',
    ]);
  });

  it('moves to the history when declined', async () => {
    await postAction(owner, taxiRequest, 'decline');

    expect((await member.api.get('/taxi?period=current')).body.items).toEqual([]);
    expect((await member.api.get('/taxi?period=past')).body.items).toMatchObject([
      { status: 'declined' },
    ]);
  });

  it('cannot be finished before it is accepted', async () => {
    expect((await postAction(owner, taxiRequest, 'finish')).body.error.code).toBe('statusChanged');
  });

  it('notifies the operator when the member cancels', async () => {
    await postAction(member, taxiRequest, 'cancel');

    expect((await listNotifications(owner))[0].type).toBe('taxiCancelled');
  });

  it('notifies the member when the operator cancels', async () => {
    await postAction(owner, taxiRequest, 'cancel');

    expect((await listNotifications(member))[0].type).toBe('taxiCancelled');
  });

  it.each([
    [9, 'sent'],
    [10, 'expired'],
  ])('after %i minutes is %s', async (minutes, expectedStatus) => {
    advanceTime(minutes, 'minute');

    await expireTaxiRequests();

    expect((await member.api.get(`/taxi/${taxiRequest.id}`)).body.status).toBe(expectedStatus);
  });

  it('cannot be accepted after the deadline, before the job has run', async () => {
    advanceTime(10, 'minute');

    expect((await postAction(owner, taxiRequest, 'accept')).body.error.code).toBe('requestExpired');
  });

  it('cannot be accepted by its member', async () => {
    expect((await postAction(member, taxiRequest, 'accept')).status).toBe(403);
  });

  it.each(['accept', 'decline', 'arrive', 'finish', 'cancel'])(
    'refuses another member’s %s',
    async (action) => {
      expect((await postAction(await createMember(), taxiRequest, action)).status).toBe(404);
    },
  );

  it('cannot be read by another member', async () => {
    const { api } = await createMember();

    expect((await api.get(`/taxi/${taxiRequest.id}`)).status).toBe(404);
    expect((await api.get(`/listings/${operator.id}/taxi`)).status).toBe(404);
  });
});
