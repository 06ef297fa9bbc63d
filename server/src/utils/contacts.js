import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ValidationError } from '../errors.js';

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** Returns `input` in E.164, or null if it is invalid. The default country is Turkey. */
export function parsePhoneNumber(input) {
  const phoneNumber = parsePhoneNumberFromString(input, 'TR');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** @throws {ValidationError} If `input` is not a phone number. */
export function normalizePhoneNumber(input, field = 'phone') {
  const phoneNumber = parsePhoneNumber(input);
  if (!phoneNumber) {
    throw new ValidationError('invalidPhone', { field });
  }
  return phoneNumber;
}

function normalizeEmail(input) {
  // A Turkish keyboard capitalizes "i" as "İ", which toLowerCase() does not reverse.
  const email = input.trim().replaceAll('İ', 'i').toLowerCase();
  if (!EMAIL_PATTERN.test(email)) {
    throw new ValidationError('invalidEmail', { field: 'email' });
  }
  return email;
}

/** Converts `{ email }` or `{ phone }` to its users column, sender channel and canonical value. */
export function normalizeContact({ email, phone }) {
  if ((email === undefined) === (phone === undefined)) {
    throw new ValidationError('contactRequired');
  }
  return email === undefined
    ? { column: 'phone', channel: 'sms', value: normalizePhoneNumber(phone) }
    : { column: 'email', channel: 'email', value: normalizeEmail(email) };
}
