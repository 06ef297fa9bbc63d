import { db } from '../db.js';
import { assertFound } from '../errors.js';

/**
 * Creates middleware that answers 404 unless the row `request.params.id` of `tableName` belongs
 * to the signed-in user. 403 would reveal that the row exists.
 */
export function requireOwner(tableName, ownerColumn = 'userId') {
  return async (request, _response, next) => {
    const condition = { id: request.params.id, [ownerColumn]: request.user.id };
    assertFound(await db(tableName).where(condition).first('id'));
    next();
  };
}
