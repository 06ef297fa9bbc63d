import dayjs from 'dayjs';
import OpeningHours from 'opening_hours';

// A week with no daylight saving change in any zone: the library evaluates in local time.
const WEEK_START = dayjs('2027-06-13');
const WEEK_END = WEEK_START.add(1, 'week');
const MAX_INTERVAL_COUNT = 21;

/** Drops public-holiday rules, for which the library has no Turkish calendar. */
function removeHolidayRules(text) {
  return text
    .replace(/(?<=Mo|Tu|We|Th|Fr|Sa|Su)\s*,\s*PH\b|\bPH\s*,/g, '')
    .split(/;|,(?=\s*PH\b)/)
    .filter((rule) => !/^\s*PH\b/.test(rule))
    .join(';');
}

function listOpenIntervals(text) {
  try {
    const schedule = new OpeningHours(removeHolidayRules(text));
    if (!schedule.isWeekStable() || /sunrise|sunset|dawn|dusk/.test(text)) {
      return [];
    }
    const intervals = schedule.getOpenIntervals(
      WEEK_START.subtract(2, 'day').toDate(),
      WEEK_END.add(2, 'day').toDate(),
    );
    return intervals
      .filter(([, , isUnknown]) => !isUnknown)
      .map(([start, end]) => [dayjs(start), dayjs(end)]);
  } catch {
    return [];
  }
}

function splitAtMidnight([start, end]) {
  const midnight = start.add(1, 'day').startOf('day');
  return end.diff(start, 'minute') <= 24 * 60
    ? [[start, end]]
    : [[start, midnight], ...splitAtMidnight([midnight, end])];
}

/** Converts an `opening_hours` tag to weekly hours. Returns null if it is invalid or seasonal. */
export function parseOsmHours(text) {
  const hours = listOpenIntervals(text)
    .flatMap(splitAtMidnight)
    .filter(([start]) => !start.isBefore(WEEK_START) && start.isBefore(WEEK_END))
    .map(([start, end]) => ({
      day: start.day(),
      open: start.format('HH:mm'),
      close: end.format('HH:mm'),
    }));
  return hours.length > 0 && hours.length <= MAX_INTERVAL_COUNT ? hours : null;
}
