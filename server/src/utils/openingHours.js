import { getTurkeyTime } from './turkeyTime.js';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the minutes since Sunday 00:00 in Turkey. */
export function getMinuteOfWeek(instant = new Date()) {
  const time = getTurkeyTime(instant);
  return time.day() * MINUTES_PER_DAY + time.hour() * 60 + time.minute();
}

/**
 * Converts weekly hours to half-open intervals in minutes since Sunday 00:00. If `close` is not
 * after `open`, it is on the next day. An interval that crosses the end of the week is split.
 * @param {{ day: number, open: string, close: string }[]} hours `day` 0 is Sunday.
 */
export function convertToWeekIntervals(hours) {
  return hours.flatMap(({ day, open, close }) => {
    const closeDay = close > open ? day : day + 1;
    const startMinute = day * MINUTES_PER_DAY + parseMinutes(open);
    const endMinute = closeDay * MINUTES_PER_DAY + parseMinutes(close);
    if (endMinute <= MINUTES_PER_WEEK) {
      return [{ startMinute, endMinute }];
    }
    return [
      { startMinute, endMinute: MINUTES_PER_WEEK },
      { startMinute: 0, endMinute: endMinute - MINUTES_PER_WEEK },
    ];
  });
}

/** Returns the bit for the hour of the day that contains `minuteOfWeek`. */
export function getHourBit(minuteOfWeek) {
  return 1 << (Math.floor(minuteOfWeek / 60) % 24);
}

/** Returns one bit per hour of the day in which the listing is open on at least one weekday. */
export function computeOpenHourMask(hours) {
  let mask = 0;
  for (const { startMinute, endMinute } of convertToWeekIntervals(hours)) {
    for (let minute = startMinute - (startMinute % 60); minute < endMinute; minute += 60) {
      mask |= getHourBit(minute);
    }
  }
  return mask;
}
