import { formatDayHours } from '../../src/utils/listingText';
import { getOpeningStatus, WEEK_DAYS } from '../../src/utils/openingHours';

const SUNDAY_NIGHT = [{ day: 0, open: '19:00', close: '03:00' }];
const SATURDAY_NIGHT = [{ day: 6, open: '19:00', close: '03:00' }];
const ALL_DAY = WEEK_DAYS.map((day) => ({ day, open: '00:00', close: '00:00' }));
const OFFICE = WEEK_DAYS.map((day) => ({ day, open: '09:00', close: '18:00' }));
const SPLIT_SHIFT = [
  { day: 1, open: '13:00', close: '17:00' },
  { day: 1, open: '08:30', close: '12:00' },
];

describe('getOpeningStatus', () => {
  // 2027-07-04 is a Sunday.
  it.each([
    [
      'Sunday 19:00–03:00',
      '2027-07-05T02:59+03:00',
      SUNDAY_NIGHT,
      { state: 'closingSoon', time: '03:00' },
    ],
    [
      'Sunday 19:00–03:00',
      '2027-07-05T03:00+03:00',
      SUNDAY_NIGHT,
      { state: 'closed', time: '19:00', day: 0 },
    ],
    [
      'Sunday 19:00–03:00',
      '2027-07-04T02:00+03:00',
      SUNDAY_NIGHT,
      { state: 'closed', time: '19:00' },
    ],
    [
      'Saturday 19:00–03:00',
      '2027-07-04T01:00+03:00',
      SATURDAY_NIGHT,
      { state: 'open', time: '03:00' },
    ],
    ['00:00–00:00 daily', '2027-07-03T23:59+03:00', ALL_DAY, { state: 'alwaysOpen' }],
    ['a split shift', '2027-07-05T12:30+03:00', SPLIT_SHIFT, { state: 'closed', time: '13:00' }],
    ['09:00–18:00', '2027-07-05T15:30Z', OFFICE, { state: 'closed', time: '09:00', day: 2 }],
    ['unknown hours', '2027-07-05T12:00Z', null, { state: 'unknown' }],
  ])('describes %s at %s', (_title, time, hours, expectedStatus) => {
    expect(getOpeningStatus(hours, new Date(time))).toEqual(expectedStatus);
  });
});

describe('formatDayHours', () => {
  it.each([
    ['08:30–12:00, 13:00–17:00', SPLIT_SHIFT],
    ['Open 24 hours', ALL_DAY],
    ['Closed', SUNDAY_NIGHT],
  ])('formats Monday as "%s"', (expectedText, hours) => {
    expect(formatDayHours(hours, 1)).toBe(expectedText);
  });
});
