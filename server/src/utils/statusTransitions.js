import { ConflictError } from '../errors.js';

/**
 * @param {Record<string, string[]>} transitions The statuses that may follow each status.
 * @throws {ConflictError} If `nextStatus` may not follow `currentStatus`.
 */
export function assertStatusTransition(transitions, currentStatus, nextStatus) {
  if (!transitions[currentStatus]?.includes(nextStatus)) {
    throw new ConflictError('statusChanged');
  }
}
