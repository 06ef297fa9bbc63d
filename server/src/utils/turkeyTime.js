import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// Turkey has no daylight saving time.
const TURKEY_OFFSET_HOURS = 3;

/** Returns a dayjs value whose fields show Turkey's wall clock, in any process time zone. */
export function getTurkeyTime(instant = new Date()) {
  return dayjs.utc(instant).add(TURKEY_OFFSET_HOURS, 'hour');
}

/** Returns the date in Turkey as YYYY-MM-DD. */
export function getTurkeyDate(instant = new Date()) {
  return getTurkeyTime(instant).format('YYYY-MM-DD');
}

/** Returns the instant at which `date` (YYYY-MM-DD) starts in Turkey. */
export function getTurkeyDayStart(date) {
  return dayjs.utc(date).subtract(TURKEY_OFFSET_HOURS, 'hour').toDate();
}

/** Adds days to a YYYY-MM-DD date. */
export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns the instant `amount` units from now. `amount` may be negative. */
export function addToNow(amount, unit) {
  return dayjs.utc().add(amount, unit).toDate();
}
