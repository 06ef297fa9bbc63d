import mysql from 'mysql2/promise';
import { config } from '../config.js';

/**
 * Opens a connection outside the pool. If that fails, prints the cause and exits the process.
 * @param {{ selectDatabase?: boolean }} options With `false`, the database need not exist.
 */
export async function connectOrExit({ selectDatabase = true } = {}) {
  const url = new URL(config.databaseUrl);
  if (!selectDatabase) {
    url.pathname = '';
  }
  try {
    return await mysql.createConnection(url.href);
  } catch (error) {
    process.stderr.write(
      `Cannot connect to MySQL at ${url.host} (${error.code}). ` +
        'Start MySQL, or set DATABASE_URL in server/.env.\n',
    );
    process.exit(1);
  }
}

export async function assertDatabaseReachable() {
  const connection = await connectOrExit();
  await connection.end();
}
