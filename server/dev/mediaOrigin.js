import { config } from '../src/config.js';

/**
 * Replaces PUBLIC_URL in JSON responses with the origin that the client used. A phone, an emulator
 * and the browser preview each reach a development machine at a different address.
 */
export function rewriteMediaOrigin(request, response, next) {
  const origin = `${request.protocol}://${request.host}`;
  response.json = (body) =>
    response.type('json').send(JSON.stringify(body).replaceAll(config.publicUrl, origin));
  next();
}
