import { createClient } from './api.js';
import { createUser } from './factories.js';

/** Creates a signed-in user. Its `api` property is an HTTP client that sends its token. */
export async function createMember(fields) {
  const user = await createUser(fields);
  return { ...user, api: createClient(user.token) };
}

export function createModerator(fields) {
  return createMember({ displayName: 'Ece Karaca', role: 'moderator', ...fields });
}
