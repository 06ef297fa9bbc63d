import fs from 'node:fs';
import { parse } from 'csv-parse/sync';
import { mapValues } from 'lodash-es';

/** Reads a CSV file of seeds/data as objects keyed by its header. Empty cells become null. */
export function readSeedTable(fileName) {
  const content = fs.readFileSync(new URL(`../../seeds/data/${fileName}`, import.meta.url));
  return parse(content, { columns: true }).map((row) => mapValues(row, (value) => value || null));
}

/**
 * Calls `insertRecords` with the records that no earlier run has seeded, so that seeding again
 * neither overwrites a moderator's edit nor restores a deleted row.
 */
export function seedNewRecords(knex, { seedName, records, getKey, insertRecords }) {
  return knex.transaction(async (transaction) => {
    const seededKeys = new Set(
      await transaction('seedRecords').where({ seedName }).pluck('record_key'),
    );
    const newRecords = records.filter((record) => !seededKeys.has(getKey(record)));
    if (newRecords.length > 0) {
      await transaction('seedRecords').insert(
        newRecords.map((record) => ({ seedName, recordKey: getKey(record) })),
      );
      await insertRecords(transaction, newRecords);
    }
  });
}
