/**
 * A refusal that the client shows to the user. `code` is a key under `errors` in the locale
 * files, `params` fills its placeholders, and `field` names the input that caused it.
 */
export class ApiError extends Error {
  constructor(status, code, { params = {}, field } = {}) {
    super(`Request refused: status=${status}, code=${code}`);
    this.status = status;
    this.code = code;
    this.params = params;
    this.field = field;
  }
}

export class InvalidParameterError extends ApiError {
  constructor(field) {
    super(400, 'invalidRequest', { field, params: { names: field } });
  }
}

export class UnauthorizedError extends ApiError {
  constructor() {
    super(401, 'signInRequired');
  }
}

export class ForbiddenError extends ApiError {
  constructor(code = 'forbidden', details) {
    super(403, code, details);
  }
}

export class NotFoundError extends ApiError {
  constructor() {
    super(404, 'notFound');
  }
}

/** The current state of the data does not allow the request. */
export class ConflictError extends ApiError {
  constructor(code, details) {
    super(409, code, details);
  }
}

/** The input matches the schema but breaks a product rule. */
export class ValidationError extends ApiError {
  constructor(code, details) {
    super(422, code, details);
  }
}

export class RateLimitError extends ApiError {
  constructor(code, retryAfterMs) {
    const seconds = Math.ceil(retryAfterMs / 1000);
    super(429, code, { params: { seconds, minutes: Math.ceil(seconds / 60) } });
  }
}

/** Returns `row`, or throws NotFoundError if it is missing. */
export function assertFound(row) {
  if (!row) {
    throw new NotFoundError();
  }
  return row;
}
