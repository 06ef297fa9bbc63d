import { noop } from 'lodash-es';
import { logger } from '../logger.js';

/** Calls `callback` after `transaction` commits, and never if it rolls back. */
export function runAfterCommit(transaction, callback) {
  transaction.executionPromise
    .then(callback, noop)
    .catch((error) => logger.error({ error }, 'After-commit callback failed'));
}
