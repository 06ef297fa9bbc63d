import { dereference } from '@apidevtools/json-schema-ref-parser';
import { describe, expect, it } from 'vitest';
import { router } from '../../src/routes/index.js';
import { guestApi } from '../support/api.js';
import { createMember } from '../support/members.js';

const apiDocument = await dereference('openapi/openapi.yaml');

const operations = Object.entries(apiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { security = apiDocument.security }]) => ({
    method,
    path,
    url: path.replace(/\{\w+\}/g, '1'),
    role: Object.keys(security[0] ?? {})[0],
  })),
);

/** Returns the operations that do not answer `client` with `expectedStatus`. */
async function listUnexpectedResponses(client, selectedOperations, expectedStatus) {
  const results = [];
  for (const { method, url } of selectedOperations) {
    const { status } = await client[method](url);
    results.push({ method, url, status });
  }
  return results.filter(({ status }) => status !== expectedStatus);
}

describe('OpenAPI operations', () => {
  it('refuses a guest on every protected operation', async () => {
    const protectedOperations = operations.filter(({ role }) => role);

    expect(await listUnexpectedResponses(guestApi, protectedOperations, 401)).toEqual([]);
  });

  it('refuses a member on every moderator operation', async () => {
    const member = await createMember();
    const moderatorOperations = operations.filter(
      ({ role, path }) => role === 'moderator' || path.startsWith('/moderation'),
    );

    expect(await listUnexpectedResponses(member.api, moderatorOperations, 403)).toEqual([]);
  });

  it('describes exactly the routes that the server has', () => {
    const routes = router.stack.map(
      ({ route }) => `${Object.keys(route.methods)} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
    );

    expect(routes.sort()).toEqual(operations.map(({ method, path }) => `${method} ${path}`).sort());
  });
});
