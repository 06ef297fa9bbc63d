import { compact } from 'lodash-es';
import { ConflictError, ForbiddenError, NotFoundError } from '../errors.js';
import { isBlockedBetween } from '../models/blockFilter.js';
import { findUser } from '../models/userModel.js';
import { emitResourceChange } from '../realtime/emitter.js';
import { enqueueNotification } from './notificationService.js';

// A booking and a taxi request each have two parties: the member, and the listing's owner.

/** @throws {ConflictError} If the listing's owner is the user, is suspended, or has a block with them. */
export async function assertCanRequest(connection, listing, userId) {
  if (listing.ownerId === userId) {
    throw new ConflictError('ownListingRequest');
  }
  const owner = await findUser(connection, listing.ownerId);
  if (owner.suspendedAt || (await isBlockedBetween(connection, userId, owner.id))) {
    throw new ConflictError('listingNotBookable');
  }
}

/**
 * @returns {'member' | 'owner'}
 * @throws {NotFoundError} If `request` is missing or `userId` is not one of its parties.
 */
export function getParty(request, userId) {
  if (request?.userId === userId) {
    return 'member';
  }
  if (request?.ownerId === userId) {
    return 'owner';
  }
  throw new NotFoundError();
}

/** Returns `request` if `userId` is one of its parties. */
export function assertParty(request, userId) {
  getParty(request, userId);
  return request;
}

export function assertOwnerParty(request, userId) {
  if (getParty(request, userId) !== 'owner') {
    throw new ForbiddenError();
  }
}

/** Notifies one party of a change, and makes the apps of both refetch `resource`. */
export async function notifyParty(transaction, request, { party, resource, type, params }) {
  await enqueueNotification(transaction, {
    userId: party === 'owner' ? request.ownerId : request.userId,
    topic: 'bookings',
    type,
    params: { name: request.name, ...params },
    link: `/${resource}/${request.id}`,
  });
  emitResourceChange(transaction, compact([request.userId, request.ownerId]), resource);
  emitResourceChange(transaction, compact([request.ownerId]), 'myListings');
}
