import { prepareDatabase } from '../../dev/database.js';
import { db } from '../../src/db.js';

export async function setup() {
  await prepareDatabase({ shouldReset: true });
  await db.destroy();
}
