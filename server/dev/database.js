import fs from 'node:fs/promises';
import knexConfig from '../knexfile.js';
import { config } from '../src/config.js';
import { db } from '../src/db.js';
import { connectOrExit } from '../src/utils/databaseSetup.js';

/**
 * Creates the database of DATABASE_URL if it is missing, and migrates it.
 * @param {{ shouldReset?: boolean }} options `shouldReset` first deletes the database and its media.
 */
export async function prepareDatabase({ shouldReset = false } = {}) {
  const { database } = knexConfig.connection;
  const connection = await connectOrExit({ selectDatabase: false });
  if (shouldReset) {
    await connection.query('DROP DATABASE IF EXISTS ??', [database]);
    await fs.rm(config.mediaDirectory, { recursive: true, force: true });
  }
  await connection.query('CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4', [database]);
  await connection.end();
  await db.migrate.latest();
}
