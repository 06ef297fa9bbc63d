import { ForbiddenError, UnauthorizedError } from '../errors.js';
import { authenticateToken } from '../services/sessionService.js';

/** Sets `request.user` from the bearer token. A request without the header is a guest's. */
export async function identifyUser(request, _response, next) {
  const header = request.headers.authorization;
  if (header) {
    request.user = await authenticateToken(header.replace(/^Bearer /i, ''));
  }
  next();
}

function requireMember(request) {
  if (!request.user) {
    throw new UnauthorizedError();
  }
  return true;
}

function requireModerator(request) {
  requireMember(request);
  if (request.user.role !== 'moderator') {
    throw new ForbiddenError();
  }
  return true;
}

/** Role checks, keyed by the security scheme that an operation names in the OpenAPI document. */
export const securityHandlers = { member: requireMember, moderator: requireModerator };
