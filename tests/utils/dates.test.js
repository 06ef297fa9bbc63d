import { formatDate, formatTimeAgo } from '../../src/utils/dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-07-10T09:00:00Z') }));

describe('formatDate', () => {
  it('omits the current year', () => {
    expect(formatDate('2027-12-31')).toBe('Fri, 31 Dec');
  });

  it('includes any other year', () => {
    expect(formatDate('2028-01-01')).toBe('Sat, 1 Jan 2028');
  });
});

describe('formatTimeAgo', () => {
  it.each([
    ['2027-07-10T08:55:00Z', '5 min ago'],
    ['2027-07-09T05:00:00Z', 'yesterday'],
    ['2027-03-01T22:00:00Z', '2 Mar'],
    ['2026-03-01T09:00:00Z', '1 Mar 2026'],
  ])('formats %s as "%s"', (instant, expectedText) => {
    expect(formatTimeAgo(instant)).toBe(expectedText);
  });
});
