import { addDays, countDaysBetween } from './dates';

// The rule for visitors: at most 90 days in the 180 that end on any day of the stay. A stay is
// `{ entryDate, exitDate }`, and both dates count. `exitDate` is null until the visitor leaves.

export const MAX_STAY_DAYS = 90;
const WINDOW_DAYS = 180;
const EPOCH_DATE = '1970-01-01';

function getDayNumber(date) {
  return countDaysBetween(EPOCH_DATE, date);
}

/** Returns the numbers of the days spent in Turkey. A stay with no exit date lasts until `today`. */
function listStayDays(stays, today) {
  const days = new Set();
  for (const { entryDate, exitDate } of stays) {
    const lastDay = getDayNumber(exitDate ?? today);
    for (let day = getDayNumber(entryDate); day <= lastDay; day += 1) {
      days.add(day);
    }
  }
  return days;
}

function countWindowDays(days, lastDay) {
  let dayCount = 0;
  for (let day = lastDay - WINDOW_DAYS + 1; day <= lastDay; day += 1) {
    dayCount += days.has(day) ? 1 : 0;
  }
  return dayCount;
}

/** Old days leave the window during a stay, so this can exceed 90 minus the days used. */
function countAvailableDays(days, firstDay) {
  const plannedDays = new Set(days);
  let day = firstDay;
  while (countWindowDays(plannedDays.add(day), day) <= MAX_STAY_DAYS) {
    day += 1;
  }
  return day - firstDay;
}

function findNextEntryDay(days, firstDay) {
  let day = firstDay;
  while (countAvailableDays(days, day) === 0) {
    day += 1;
  }
  return day;
}

/**
 * Applies the rule to an uninterrupted stay from `date` on.
 * @returns {{ usedDayCount: number, availableDayCount: number, lastDate: string | null,
 *   nextEntryDate: string, overstayDate: string | null }} Both counts include `date`.
 *   `overstayDate` is the first day of `stays` that breaks the rule.
 */
export function calculateStay(stays, { date, today }) {
  const days = listStayDays(stays, today);
  const day = getDayNumber(date);
  const availableDayCount = countAvailableDays(days, day);
  const overstayDays = [...days].filter(
    (stayDay) => countWindowDays(days, stayDay) > MAX_STAY_DAYS,
  );
  return {
    usedDayCount: countWindowDays(days, day),
    availableDayCount,
    lastDate: availableDayCount > 0 ? addDays(date, availableDayCount - 1) : null,
    nextEntryDate: addDays(EPOCH_DATE, findNextEntryDay(days, day)),
    overstayDate: overstayDays.length > 0 ? addDays(EPOCH_DATE, Math.min(...overstayDays)) : null,
  };
}
