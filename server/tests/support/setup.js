import fs from 'node:fs/promises';
import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { prepareDatabase } from '../../dev/database.js';
import { config } from '../../src/config.js';
import { db } from '../../src/db.js';
import { listTableNames } from './database.js';
import { resetSenders } from './messages.js';

await prepareDatabase();
const tableNames = await listTableNames();

function deleteAllRows() {
  return db.transaction(async (transaction) => {
    await transaction.raw('SET FOREIGN_KEY_CHECKS = 0');
    for (const tableName of tableNames) {
      await transaction(tableName).delete();
    }
    await transaction.raw('SET FOREIGN_KEY_CHECKS = 1');
  });
}

beforeEach(async () => {
  resetSenders();
  await deleteAllRows();
  await fs.rm(config.mediaDirectory, { recursive: true, force: true });
});

afterEach(() => {
  vi.useRealTimers();
});

afterAll(() => db.destroy());
