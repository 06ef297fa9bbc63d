import { pinoHttp } from 'pino-http';
import { logger } from '../logger.js';

// Headers and query strings are omitted: they contain tokens, search text and positions.
export const logRequest = pinoHttp({
  logger,
  wrapSerializers: false,
  serializers: {
    req: (request) => ({ method: request.method, path: request.path }),
    res: (response) => ({ status: response.statusCode }),
  },
});
