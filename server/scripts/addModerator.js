import { db } from '../src/db.js';
import { ValidationError } from '../src/errors.js';
import { grantModeratorRole } from '../src/services/accountService.js';
import { normalizeContact } from '../src/utils/contacts.js';
import { assertDatabaseReachable } from '../src/utils/databaseSetup.js';

const [email = ''] = process.argv.slice(2);
await assertDatabaseReachable();

try {
  const user = await grantModeratorRole(normalizeContact({ email }));
  console.log(`Granted the moderator role: email=${user.email}`);
} catch (error) {
  if (!(error instanceof ValidationError)) {
    throw error;
  }
  console.error(`Invalid e-mail address: "${email}"\nUsage: npm run moderator:add -- EMAIL`);
  process.exitCode = 1;
} finally {
  await db.destroy();
}
