import knex from 'knex';
import { chunk } from 'lodash-es';
import knexConfig from '../knexfile.js';

const INSERT_BATCH_SIZE = 2000;
const TEMPORARY_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EHOSTUNREACH',
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_SERVER_SHUTDOWN',
  'PROTOCOL_CONNECTION_LOST',
]);

export const db = knex(knexConfig);

/** Inserts one row and returns its id as a string. */
export async function insertRow(connection, tableName, row) {
  const [id] = await connection(tableName).insert(row);
  return String(id);
}

/** Inserts any number of rows, including none, in statements of bounded size. */
export async function insertRows(connection, tableName, rows, { ignoreDuplicates = false } = {}) {
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
    const query = connection(tableName).insert(batch);
    await (ignoreDuplicates ? query.onConflict().ignore() : query);
  }
}

export async function countRows(query) {
  const { rowCount } = await query.count({ rowCount: '*' }).first();
  return Number(rowCount);
}

export function isDuplicateKeyError(error) {
  return error.code === 'ER_DUP_ENTRY';
}

/** Whether the same request can succeed later: MySQL is unreachable, or a lock was not granted. */
export function isTemporaryError(error) {
  return (
    TEMPORARY_ERROR_CODES.has(error.code) ||
    error.name === 'KnexTimeoutError' ||
    error.fatal === true
  );
}
