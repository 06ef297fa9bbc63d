import fs from 'node:fs';
import { db } from '../../src/db.js';
import { seedNewRecords } from '../../src/utils/seedData.js';

/**
 * Runs `createSamples(transaction)` of each numbered module in this directory, in order, once per
 * database. All people and businesses in the samples are fictional.
 */
export async function loadSamples() {
  const fileNames = fs.readdirSync(import.meta.dirname).filter((name) => /^\d+_.*\.js$/.test(name));
  for (const fileName of fileNames.sort()) {
    const { createSamples } = await import(`./${fileName}`);
    await seedNewRecords(db, {
      seedName: 'samples',
      records: [fileName],
      getKey: String,
      insertRecords: createSamples,
    });
  }
}
