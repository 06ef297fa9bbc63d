import { partition } from 'lodash-es';
import { db } from '../db.js';
import { assertFound, ConflictError, ValidationError } from '../errors.js';
import { findApprovedListing } from '../models/listingModel.js';
import * as taxiModel from '../models/taxiRequestModel.js';
import { lockUser } from '../models/userModel.js';
import { getDistanceMeters, isInTurkey } from '../utils/geo.js';
import { addToNow } from '../utils/turkeyTime.js';
import { assertCanRequest, assertParty } from './requestParties.js';
import { hasExpired, notifyTaxiParty } from './taxiStatusService.js';

const ANSWER_TIMEOUT_MINUTES = 10;
const MAX_DAYS_AHEAD = 7;
const SERVICE_RADIUS_METERS = 100_000;
const NEARBY_RADIUS_METERS = 10_000;
const MIN_NEARBY_COUNT = 3;
const MAX_OPERATOR_COUNT = 20;
// Allows for a device clock that is behind, and for the time spent in the form.
const PAST_TOLERANCE_MINUTES = 5;

/** Lists the operators that serve `origin`: those on duty, then the others, each nearest first. */
export async function listOperators(origin) {
  const area = { origin, radiusMeters: SERVICE_RADIUS_METERS, rowCount: MAX_OPERATOR_COUNT };
  const operators = await taxiModel.listOperatorsWithin(db, [
    { ...area, isOnDuty: true },
    { ...area, isOnDuty: false, radiusMeters: NEARBY_RADIUS_METERS },
  ]);
  const [onDuty, nearby] = partition(operators, 'isOnDuty');
  // Distant operators that take no requests are listed only where few are nearby.
  const offDuty =
    nearby.length >= MIN_NEARBY_COUNT
      ? nearby
      : await taxiModel.listOperatorsWithin(db, [{ ...area, isOnDuty: false }]);
  return [...onDuty, ...offDuty].slice(0, MAX_OPERATOR_COUNT);
}

function assertTrip(operator, { pickup, dropoff, pickupAt }) {
  if (operator.category !== 'taxi' || !operator.ownerId || !operator.isOnDuty) {
    throw new ConflictError('operatorOffDuty');
  }
  if (getDistanceMeters(pickup, operator) > SERVICE_RADIUS_METERS) {
    throw new ValidationError('pickupTooFar', {
      field: 'pickup',
      params: { kilometers: SERVICE_RADIUS_METERS / 1000 },
    });
  }
  if (!isInTurkey(dropoff)) {
    throw new ValidationError('outsideTurkey', { field: 'dropoff' });
  }
  const isInRange =
    pickupAt >= addToNow(-PAST_TOLERANCE_MINUTES, 'minute') &&
    pickupAt <= addToNow(MAX_DAYS_AHEAD, 'day');
  if (!isInRange) {
    throw new ValidationError('pickupTimeOutOfRange', {
      field: 'when',
      params: { days: MAX_DAYS_AHEAD },
    });
  }
}

async function assertNoImmediateRequest(transaction, userId) {
  const openRequests = await taxiModel.selectOpenTaxiRequests(transaction, {
    userId,
    isScheduled: false,
  });
  if (!openRequests.every(hasExpired)) {
    throw new ConflictError('taxiAlreadyRequested');
  }
}

/** Sends a request for the instant `when`. Without it, or if it has just passed, it is for now. */
export function createTaxiRequest({ userId, operatorListingId, pickup, dropoff, when, clientKey }) {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const firstResult =
      clientKey && (await taxiModel.findTaxiRequestByClientKey(transaction, { userId, clientKey }));
    if (firstResult) {
      return firstResult;
    }
    const operator = assertFound(await findApprovedListing(transaction, operatorListingId));
    const trip = { pickup, dropoff, pickupAt: when ? new Date(when) : new Date() };
    const isScheduled = trip.pickupAt > new Date();
    assertTrip(operator, trip);
    await assertCanRequest(transaction, operator, userId);
    if (!isScheduled) {
      await assertNoImmediateRequest(transaction, userId);
    }
    const requestId = await taxiModel.insertTaxiRequest(transaction, {
      ...trip,
      listingId: operator.id,
      userId,
      isScheduled,
      clientKey,
      expiresAt: addToNow(ANSWER_TIMEOUT_MINUTES, 'minute'),
    });
    const taxiRequest = await taxiModel.findTaxiRequest(transaction, requestId);
    await notifyTaxiParty(transaction, taxiRequest, 'owner', 'taxiRequested');
    return taxiRequest;
  });
}

export async function getTaxiRequest({ requestId, userId }) {
  return assertParty(await taxiModel.findTaxiRequest(db, requestId), userId);
}
