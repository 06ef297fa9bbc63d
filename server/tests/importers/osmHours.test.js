import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { parseOsmHours } from '../../src/importers/osmHours.js';

function buildHours(days, open, close) {
  return days.map((day) => ({ day, open, close }));
}

describe('parseOsmHours', () => {
  it.each([
    ['24/7', buildHours(range(7), '00:00', '00:00')],
    ['Sa 19:00-03:00', buildHours([6], '19:00', '03:00')],
    [
      'Mo,PH 09:00-12:30,13:30-17:00',
      [...buildHours([1], '09:00', '12:30'), ...buildHours([1], '13:30', '17:00')],
    ],
    ['Mo-Tu 06:00-24:00; PH off', buildHours([1, 2], '06:00', '00:00')],
    ['Mo,PH off; Tu 09:30-17:00', buildHours([2], '09:30', '17:00')],
  ])('reads "%s"', (text, expectedHours) => {
    expect(parseOsmHours(text)).toEqual(expectedHours);
  });

  it.each(['sunrise-sunset', 'Apr-Oct 09:00-19:00', 'closed', 'randevu ile'])(
    'leaves "%s" unknown',
    (text) => {
      expect(parseOsmHours(text)).toBeNull();
    },
  );
});
