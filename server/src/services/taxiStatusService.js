import { db } from '../db.js';
import { ConflictError, ValidationError } from '../errors.js';
import * as taxiModel from '../models/taxiRequestModel.js';
import { assertStatusTransition } from '../utils/statusTransitions.js';
import { addToNow } from '../utils/turkeyTime.js';
import { assertOwnerParty, getParty, notifyParty } from './requestParties.js';

const TRANSITIONS = {
  sent: ['accepted', 'declined', 'cancelled', 'expired'],
  accepted: ['arrived', 'cancelled'],
  arrived: ['done', 'cancelled'],
};

const NOTIFICATION_TYPES = {
  accepted: 'taxiAccepted',
  declined: 'taxiDeclined',
  arrived: 'taxiArrived',
  done: 'taxiDone',
  cancelled: 'taxiCancelled',
  expired: 'taxiExpired',
};

/** Whether the request is past its deadline, even if the expiry job has not run yet. */
export function hasExpired({ status, expiresAt }) {
  return status === 'sent' && expiresAt <= new Date();
}

export function notifyTaxiParty(transaction, taxiRequest, party, type) {
  return notifyParty(transaction, taxiRequest, {
    party,
    resource: 'taxi',
    type,
    params: { plate: taxiRequest.plate },
  });
}

/** Applies a status change to a locked request, and notifies the party that did not make it. */
async function changeStatus(transaction, previous, changes) {
  assertStatusTransition(TRANSITIONS, previous.status, changes.status);
  await taxiModel.updateTaxiRequest(transaction, previous.id, changes);
  const taxiRequest = { ...previous, ...changes };
  const recipient = changes.closedBy === 'member' ? 'owner' : 'member';
  await notifyTaxiParty(transaction, taxiRequest, recipient, NOTIFICATION_TYPES[changes.status]);
  return taxiRequest;
}

function closeTaxiRequest(transaction, taxiRequest, { status, closedBy }) {
  return changeStatus(transaction, taxiRequest, { status, closedBy, closedAt: new Date() });
}

async function lockAsOperator(transaction, { requestId, userId }) {
  const taxiRequest = await taxiModel.lockTaxiRequest(transaction, requestId);
  assertOwnerParty(taxiRequest, userId);
  if (hasExpired(taxiRequest)) {
    throw new ConflictError('requestExpired');
  }
  return taxiRequest;
}

/** A request for now needs `arrivalMinutes`. A scheduled taxi is expected at its pickup time. */
export function acceptTaxiRequest({ requestId, userId, plate, arrivalMinutes }) {
  return db.transaction(async (transaction) => {
    const taxiRequest = await lockAsOperator(transaction, { requestId, userId });
    if (!taxiRequest.isScheduled && !arrivalMinutes) {
      throw new ValidationError('arrivalMinutesRequired', { field: 'arrivalMinutes' });
    }
    return changeStatus(transaction, taxiRequest, {
      status: 'accepted',
      plate: plate.toUpperCase(),
      acceptedAt: new Date(),
      estimatedArrivalAt: taxiRequest.isScheduled
        ? taxiRequest.pickupAt
        : addToNow(arrivalMinutes, 'minute'),
    });
  });
}

export function declineTaxiRequest({ requestId, userId }) {
  return db.transaction(async (transaction) => {
    const taxiRequest = await lockAsOperator(transaction, { requestId, userId });
    return closeTaxiRequest(transaction, taxiRequest, { status: 'declined', closedBy: 'owner' });
  });
}

export function markTaxiArrived({ requestId, userId }) {
  return db.transaction(async (transaction) => {
    const taxiRequest = await lockAsOperator(transaction, { requestId, userId });
    return changeStatus(transaction, taxiRequest, { status: 'arrived', arrivedAt: new Date() });
  });
}

export function finishTaxiTrip({ requestId, userId }) {
  return db.transaction(async (transaction) => {
    const taxiRequest = await lockAsOperator(transaction, { requestId, userId });
    return closeTaxiRequest(transaction, taxiRequest, { status: 'done', closedBy: 'owner' });
  });
}

/** Cancels a request on behalf of either party. */
export async function cancelTaxiRequest(transaction, { requestId, userId }) {
  const taxiRequest = await taxiModel.lockTaxiRequest(transaction, requestId);
  return closeTaxiRequest(transaction, taxiRequest, {
    status: 'cancelled',
    closedBy: getParty(taxiRequest, userId),
  });
}

async function expireIfUnanswered(transaction, requestId) {
  const taxiRequest = await taxiModel.lockTaxiRequest(transaction, requestId);
  if (taxiRequest.status === 'sent') {
    await closeTaxiRequest(transaction, taxiRequest, { status: 'expired', closedBy: 'system' });
    await notifyTaxiParty(transaction, taxiRequest, 'owner', 'requestMissed');
  }
}

/** Expires the requests whose status is still 'sent' at `expiresAt`. */
export async function expireTaxiRequests() {
  for (const requestId of await taxiModel.listExpiredTaxiRequestIds(db)) {
    await db.transaction((transaction) => expireIfUnanswered(transaction, requestId));
  }
}
