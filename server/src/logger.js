import pino from 'pino';
import { config } from './config.js';

/** Omits the `sql` property of driver errors, which contains bound values. */
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export const logger = pino({ level: config.logLevel, serializers: { error: serializeError } });
