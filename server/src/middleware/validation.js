import path from 'node:path';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { securityHandlers } from './authentication.js';

/** Trims every string, so that whitespace cannot satisfy a schema's `minLength`. */
export const parseJsonBody = express.json({
  limit: '256kb',
  reviver: (_key, value) => (typeof value === 'string' ? value.toWellFormed().trim() : value),
});

/** Checks the role, parameters and body of each request against the OpenAPI document. */
export function createValidator({ validateResponses }) {
  return OpenApiValidator.middleware({
    apiSpec: path.join(import.meta.dirname, '../../openapi/openapi.yaml'),
    ajvFormats: { mode: 'full' },
    fileUploader: false,
    validateSecurity: { handlers: securityHandlers },
    validateResponses,
  });
}
