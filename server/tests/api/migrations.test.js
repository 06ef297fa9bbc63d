import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { listTableNames } from '../support/database.js';

describe('migrations', () => {
  it('removes every table on rollback and recreates it', async () => {
    const tableNames = await listTableNames();

    await db.migrate.rollback(undefined, true);
    const remainingTableNames = await listTableNames();
    await db.migrate.latest();

    expect(remainingTableNames).toEqual([]);
    expect((await listTableNames()).sort()).toEqual(tableNames.sort());
  });
});
