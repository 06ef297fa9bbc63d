import express from 'express';
import helmet from 'helmet';
import { config } from './config.js';
import { NotFoundError } from './errors.js';
import { identifyUser } from './middleware/authentication.js';
import { handleError } from './middleware/errorHandler.js';
import { detectLanguage } from './middleware/language.js';
import { logRequest } from './middleware/requestLog.js';
import { createValidator, parseJsonBody } from './middleware/validation.js';
import { limitWrites } from './middleware/writeLimit.js';
import { router } from './routes/index.js';

/**
 * @param {object} [options]
 * @param {Function[]} [options.middleware] Runs before all other middleware.
 * @param {boolean} [options.validateResponses] Checks responses against the OpenAPI document.
 */
export function createApp({ middleware = [], validateResponses = false } = {}) {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(...middleware, logRequest);
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(detectLanguage);
  app.use('/files', express.static(config.mediaDirectory, { immutable: true, maxAge: '30d' }));
  app.use(parseJsonBody, identifyUser, createValidator({ validateResponses }), limitWrites);
  app.use(router);
  app.use(() => {
    throw new NotFoundError();
  });
  app.use(handleError);
  return app;
}
