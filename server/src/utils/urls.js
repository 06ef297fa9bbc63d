import { ValidationError } from '../errors.js';

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;

/** Returns `input` as an http or https URL, or null if it is not one. The default is https. */
export function parseWebUrl(input) {
  const text = input.trim();
  const url = URL.parse(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  const isWebUrl =
    url &&
    ['http:', 'https:'].includes(url.protocol) &&
    url.hostname.includes('.') &&
    !url.username;
  if (!isWebUrl) {
    return null;
  }
  return url.href === `${url.origin}/` ? url.origin : url.href;
}

/** @throws {ValidationError} If `input` is not an http or https URL. */
export function normalizeWebUrl(input, field) {
  const url = parseWebUrl(input);
  if (!url) {
    throw new ValidationError('invalidUrl', { field });
  }
  return url;
}

/** @throws {ValidationError} If `input` is not an https URL. */
export function normalizeHttpsUrl(input, field) {
  const url = normalizeWebUrl(input, field);
  if (!url.startsWith('https:')) {
    throw new ValidationError('httpsRequired', { field });
  }
  return url;
}
