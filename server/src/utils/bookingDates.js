import { range } from 'lodash-es';
import { InvalidParameterError, ValidationError } from '../errors.js';
import { addDays, countDaysBetween, getTurkeyDate } from './turkeyTime.js';

const MAX_NIGHT_COUNT = 30;

/** @throws {ValidationError} Unless `from` is today or later and `to` is 1 to 30 days after it. */
export function assertBookingDates({ from, to }) {
  if (from < getTurkeyDate()) {
    throw new ValidationError('startDateInPast', { field: 'from' });
  }
  if (to <= from) {
    throw new ValidationError('endDateNotAfterStart', { field: 'to' });
  }
  if (countDaysBetween(from, to) > MAX_NIGHT_COUNT) {
    throw new ValidationError('stayTooLong', { field: 'to', params: { limit: MAX_NIGHT_COUNT } });
  }
}

/** Checks the optional `from` and `to` of a search, which are given together or not at all. */
export function assertSearchDates({ from, to }) {
  if (Boolean(from) !== Boolean(to)) {
    throw new InvalidParameterError(from ? 'to' : 'from');
  }
  if (from) {
    assertBookingDates({ from, to });
  }
}

/** Lists the dates from `startDate` up to, but not including, `endDate`. */
export function listNights({ startDate, endDate }) {
  return range(countDaysBetween(startDate, endDate)).map((offset) => addDays(startDate, offset));
}

/** Formats a YYYY-MM-DD date as DD.MM.YYYY, which reads the same in every supported language. */
export function formatNumericDate(date) {
  return date.split('-').reverse().join('.');
}
