import { listBillNotifications } from '../../src/utils/billSchedule';
import { buildReminder } from '../support/guideFactories';

function listNotificationTimes(now, reminders) {
  jest.useFakeTimers({ now: new Date(now) });
  return listBillNotifications(reminders).map(({ date }) => date.toISOString());
}

describe('listBillNotifications', () => {
  it('notifies three days before and on the due day, across a month’s end', () => {
    const times = listNotificationTimes('2027-02-10T00:00:00Z', [buildReminder({ dueDay: 2 })]);

    expect(times.slice(0, 3)).toEqual([
      '2027-02-27T07:00:00.000Z',
      '2027-03-02T07:00:00.000Z',
      '2027-03-30T07:00:00.000Z',
    ]);
  });

  it('skips a time that has passed', () => {
    const times = listNotificationTimes('2027-07-09T07:01:00Z', [buildReminder()]);

    expect(times[0]).toBe('2027-07-12T07:00:00.000Z');
  });

  it('keeps the earliest 60 notifications', () => {
    const times = listNotificationTimes('2027-07-01T00:00:00Z', Array(15).fill(buildReminder()));

    expect(times).toHaveLength(60);
    expect(times.at(-1)).toBe('2027-08-12T07:00:00.000Z');
  });
});
