import { createHmac } from 'node:crypto';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import knexConfig from '../../knexfile.js';
import { config } from '../config.js';
import { db } from '../db.js';
import { RateLimitError } from '../errors.js';

/**
 * Returns a function that counts one use for a key, across all server processes, and throws
 * RateLimitError after `maxCount` uses in `windowSeconds`. Keys are stored hashed.
 */
export function createRateLimit({ name, maxCount, windowSeconds }) {
  const limiter = new RateLimiterMySQL({
    storeClient: db,
    storeType: 'knex',
    dbName: knexConfig.connection.database,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });

  return async (key) => {
    try {
      await limiter.consume(createHmac('sha256', config.authSecret).update(key).digest('hex'));
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        throw new RateLimitError('tooManyRequests', rejection.msBeforeNext);
      }
      throw rejection;
    }
  };
}
