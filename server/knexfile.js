import { fileURLToPath } from 'node:url';
import { config } from './src/config.js';
import { convertIdentifier, convertResult } from './src/utils/columnNames.js';

const CONNECTION_TIMEOUT_MS = 3000;

function configureConnection(connection, done) {
  // Under REPEATABLE READ, gap locks deadlock concurrent outbox workers.
  connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) =>
    done(error, connection),
  );
}

export default {
  client: 'mysql2',
  connection: {
    uri: config.databaseUrl,
    database: new URL(config.databaseUrl).pathname.slice(1),
    // Knex also applies `charset` to every CREATE TABLE.
    charset: 'utf8mb4',
    timezone: 'Z',
    dateStrings: ['DATE'],
    jsonStrings: true,
    // BIGINT values, and therefore all ids, are read as strings.
    supportBigNumbers: true,
    bigNumberStrings: true,
    connectTimeout: CONNECTION_TIMEOUT_MS,
  },
  pool: { min: 0, max: 20, afterCreate: configureConnection },
  acquireConnectionTimeout: 3 * CONNECTION_TIMEOUT_MS,
  // Keeps bound values, such as contacts and message text, out of error messages.
  compileSqlOnError: false,
  wrapIdentifier: convertIdentifier,
  postProcessResponse: convertResult,
  migrations: { directory: fileURLToPath(new URL('migrations', import.meta.url)) },
  seeds: { directory: fileURLToPath(new URL('seeds', import.meta.url)) },
};
