import fc from 'fast-check';
import { calculateStay } from '../../src/utils/stayRule';

const TODAY = '2027-07-01';
const TODAY_INDEX = 400;

function getDate(dayIndex) {
  return new Date(Date.UTC(2027, 6, 1 + dayIndex - TODAY_INDEX)).toISOString().slice(0, 10);
}

function countUsedDays(calendar, dayIndex) {
  return calendar.slice(Math.max(0, dayIndex - 179), dayIndex + 1).filter(Boolean).length;
}

/** Marks every day from `dayIndex` on as spent in Turkey, and counts the days within the limit. */
function countAllowedDays(calendar, dayIndex) {
  const plannedCalendar = calendar.map((isPresent, index) => isPresent || index >= dayIndex);
  return (
    plannedCalendar.findIndex(
      (_isPresent, index) => index >= dayIndex && countUsedDays(plannedCalendar, index) > 90,
    ) - dayIndex
  );
}

const tripsArbitrary = fc.array(
  fc.record({ start: fc.integer({ min: 0, max: 500 }), length: fc.integer({ min: 1, max: 110 }) }),
  { maxLength: 6 },
);

describe('calculateStay', () => {
  it('agrees with a day-by-day count', () => {
    const property = fc.property(
      tripsArbitrary,
      fc.integer({ min: 200, max: 550 }),
      (trips, dayIndex) => {
        const calendar = Array.from({ length: 1000 }, (_value, index) =>
          trips.some(({ start, length }) => index >= start && index < start + length),
        );
        const stays = trips.map(({ start, length }) => ({
          entryDate: getDate(start),
          exitDate: getDate(start + length - 1),
        }));
        const availableDayCount = countAllowedDays(calendar, dayIndex);
        const overstayIndex = calendar.findIndex(
          (isPresent, index) => isPresent && countUsedDays(calendar, index) > 90,
        );
        const entryIndex = calendar.findIndex(
          (isPresent, index) =>
            index >= dayIndex && countUsedDays(calendar, index) + (isPresent ? 0 : 1) <= 90,
        );

        expect(calculateStay(stays, { date: getDate(dayIndex), today: TODAY })).toEqual({
          usedDayCount: countUsedDays(calendar, dayIndex),
          availableDayCount,
          lastDate: availableDayCount > 0 ? getDate(dayIndex + availableDayCount - 1) : null,
          nextEntryDate: getDate(entryIndex),
          overstayDate: overstayIndex >= 0 ? getDate(overstayIndex) : null,
        });
      },
    );

    fc.assert(property, { seed: 90180, numRuns: 400 });
  });

  it('counts both the entry day and today for an ongoing stay', () => {
    const stays = [{ entryDate: '2027-06-22', exitDate: null }];

    expect(calculateStay(stays, { date: TODAY, today: TODAY })).toMatchObject({
      usedDayCount: 10,
      lastDate: '2027-09-19',
    });
  });

  it('allows a new entry after 90 days outside that follow 90 inside', () => {
    const stays = [{ entryDate: '2027-01-01', exitDate: '2027-03-31' }];

    expect(calculateStay(stays, { date: '2027-04-01', today: '2027-04-01' })).toMatchObject({
      availableDayCount: 0,
      nextEntryDate: '2027-06-30',
      overstayDate: null,
    });
  });
});
