import { getTurkeyTime } from './dates';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const CLOSING_SOON_MINUTES = 45;

/** Day numbers in display order. 0 is Sunday. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0];

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the merged intervals of last, this and next week, in minutes since this Sunday. */
function listIntervals(hours) {
  const intervals = [-1, 0, 1].flatMap((week) =>
    hours.map(({ day, open, close }) => {
      const dayStart = week * MINUTES_PER_WEEK + day * MINUTES_PER_DAY;
      const closeDayStart = close > open ? dayStart : dayStart + MINUTES_PER_DAY;
      return {
        day,
        open,
        close,
        start: dayStart + parseMinutes(open),
        end: closeDayStart + parseMinutes(close),
      };
    }),
  );

  const mergedIntervals = [];
  for (const interval of intervals.sort((first, second) => first.start - second.start)) {
    const previous = mergedIntervals.at(-1);
    if (!previous || interval.start > previous.end) {
      mergedIntervals.push(interval);
    } else if (interval.end > previous.end) {
      Object.assign(previous, { end: interval.end, close: interval.close });
    }
  }
  return mergedIntervals;
}

/**
 * Describes `hours` at `instant` on Turkey's clock.
 * @returns {{ state: 'unknown' | 'alwaysOpen' | 'open' | 'closingSoon' | 'closed', time?: string,
 *   day?: number }} `time` is the next closing or opening. `day` is set if that opening is not today.
 */
export function getOpeningStatus(hours, instant = new Date()) {
  if (!hours?.length) {
    return { state: 'unknown' };
  }
  const now = getTurkeyTime(instant);
  const dayStart = now.day() * MINUTES_PER_DAY;
  const minute = dayStart + now.hour() * 60 + now.minute();
  const interval = listIntervals(hours).find(({ end }) => end > minute);

  if (interval.start > minute) {
    const opensToday = interval.start < dayStart + MINUTES_PER_DAY;
    return { state: 'closed', time: interval.open, day: opensToday ? undefined : interval.day };
  }
  const remainingMinutes = interval.end - minute;
  if (remainingMinutes > MINUTES_PER_DAY) {
    return { state: 'alwaysOpen' };
  }
  return {
    state: remainingMinutes <= CLOSING_SOON_MINUTES ? 'closingSoon' : 'open',
    time: interval.close,
  };
}
