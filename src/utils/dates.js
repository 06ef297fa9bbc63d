import dayjs from 'dayjs';
import russianLocale from 'dayjs/locale/ru';
import 'dayjs/locale/tr';
import updateLocale from 'dayjs/plugin/updateLocale';
import utc from 'dayjs/plugin/utc';
import i18n from '../locales/i18n';

dayjs.extend(utc);
dayjs.extend(updateLocale);
// Russian abbreviates weekdays to two letters.
dayjs.updateLocale('ru', { weekdaysShort: russianLocale.weekdaysMin });

// Turkey has no daylight saving time.
const TURKEY_OFFSET_HOURS = 3;

/** Returns a dayjs value whose fields show Turkey's wall clock, in any device time zone. */
export function getTurkeyTime(instant = new Date()) {
  return dayjs.utc(instant).add(TURKEY_OFFSET_HOURS, 'hour').locale(i18n.language);
}

/** Returns the date in Turkey as YYYY-MM-DD. */
export function getTurkeyDate(instant) {
  return getTurkeyTime(instant).format('YYYY-MM-DD');
}

/** Returns the instant at which Turkey's clock shows `date` (YYYY-MM-DD) and `time` (HH:mm). */
export function createTurkeyInstant(date, time = '00:00') {
  return dayjs.utc(`${date}T${time}`).subtract(TURKEY_OFFSET_HOURS, 'hour').toDate();
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Appends the year to `pattern` unless `date` is in the current year. */
function addYearToken(pattern, date) {
  return dayjs.utc(date).year() === getTurkeyTime().year() ? pattern : `${pattern} YYYY`;
}

/** Formats a YYYY-MM-DD date. Russian names of days and months are capitalized when they lead. */
export function formatDate(date, pattern = addYearToken('ddd, D MMM', date)) {
  const text = dayjs.utc(date).locale(i18n.language).format(pattern);
  return text[0].toUpperCase() + text.slice(1);
}

/** @param {number} day 0 is Sunday. */
export function formatWeekday(day, pattern = 'dddd') {
  return formatDate(dayjs.utc().day(day), pattern);
}

export function formatTime(instant) {
  return getTurkeyTime(instant).format('HH:mm');
}

export function formatDateTime(instant) {
  return `${formatDate(getTurkeyDate(instant))}, ${formatTime(instant)}`;
}

/** Formats a past instant as "5 min ago", "yesterday" or a date. */
export function formatTimeAgo(instant) {
  const minutes = dayjs().diff(instant, 'minute');
  if (minutes < 1) {
    return i18n.t('time.now');
  }
  if (minutes < 60) {
    return i18n.t('time.minutesAgo', { minutes });
  }
  if (minutes < 24 * 60) {
    return i18n.t('time.hoursAgo', { hours: Math.floor(minutes / 60) });
  }
  const date = getTurkeyDate(instant);
  if (addDays(date, 1) === getTurkeyDate()) {
    return i18n.t('time.yesterday');
  }
  return formatDate(date, addYearToken('D MMM', date));
}
