import { db } from '../../src/db.js';

export function listTableNames() {
  return db('information_schema.tables')
    .whereRaw("table_schema = DATABASE() AND table_name NOT LIKE 'knex%'")
    .select({ name: 'table_name' })
    .then((tables) => tables.map((table) => table.name));
}

/** Returns the number of SQL statements that `action` runs. */
export async function countQueries(action) {
  let queryCount = 0;
  const incrementCount = () => (queryCount += 1);
  db.on('query', incrementCount);
  await action();
  db.off('query', incrementCount);
  return queryCount;
}
