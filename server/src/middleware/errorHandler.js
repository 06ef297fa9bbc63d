import { isTemporaryError } from '../db.js';
import { ApiError, InvalidParameterError, RateLimitError } from '../errors.js';
import { translateText } from '../i18n.js';
import { logger } from '../logger.js';

const ERROR_CODES_BY_STATUS = {
  401: 'signInRequired',
  403: 'forbidden',
  404: 'notFound',
  413: 'requestTooLarge',
};

/** Converts a validator path such as `/body/pickup/lat` to `pickup.lat`. */
function getFieldName({ path }) {
  const [, location, ...segments] = path.split('/');
  return segments.join('.') || location;
}

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 400 && error.errors) {
    return new InvalidParameterError(getFieldName(error.errors[0]));
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, ERROR_CODES_BY_STATUS[error.status] ?? 'malformedRequest');
  }
  logger.error({ error }, 'Request failed');
  return isTemporaryError(error) ? new ApiError(503, 'unavailable') : new ApiError(500, 'internal');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, params, field } = convertToApiError(error);
  const message = translateText(request.language, `errors.${code}`, params);
  if (error instanceof RateLimitError) {
    response.set('Retry-After', String(params.seconds));
  }
  const fields = field ? { [field]: message } : undefined;
  response.status(status).json({ error: { code, message, fields } });
}
