import i18n from '../locales/i18n';
import {
  addDays,
  countDaysBetween,
  createTurkeyInstant,
  getTurkeyDate,
  getTurkeyTime,
} from './dates';
import { joinDetails } from './format';

const ADVANCE_DAY_COUNT = 3;
const NOTIFICATION_TIME = '10:00';
const SCHEDULED_MONTH_COUNT = 12;
// iOS keeps at most 64 scheduled notifications per app.
const MAX_NOTIFICATION_COUNT = 60;

function listDueDates({ dueDay }) {
  const monthStart = getTurkeyTime().startOf('month');
  return Array.from({ length: SCHEDULED_MONTH_COUNT }, (_value, index) =>
    monthStart.add(index, 'month').date(dueDay).format('YYYY-MM-DD'),
  ).filter((date) => date >= getTurkeyDate());
}

export function getDueStatus(reminder) {
  const dayCount = countDaysBetween(getTurkeyDate(), listDueDates(reminder)[0]);
  return { dayCount, isSoon: dayCount <= ADVANCE_DAY_COUNT };
}

export function formatDueIn(dayCount) {
  return dayCount === 0 ? i18n.t('bills:dueToday') : i18n.t('bills:dueIn', { count: dayCount });
}

export function getReminderTitle({ providerName, utility }) {
  return joinDetails(providerName, i18n.t(`bills:utilities.${utility}`));
}

/** Returns the next notifications, three days before and on each due day, at 10:00 in Turkey. */
export function listBillNotifications(reminders) {
  const notifications = reminders.flatMap((reminder) =>
    listDueDates(reminder).flatMap((dueDate) =>
      [ADVANCE_DAY_COUNT, 0].map((dayCount) => ({
        date: createTurkeyInstant(addDays(dueDate, -dayCount), NOTIFICATION_TIME),
        title: getReminderTitle(reminder),
        body: formatDueIn(dayCount),
        link: '/bills',
      })),
    ),
  );
  return notifications
    .filter(({ date }) => date > new Date())
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_NOTIFICATION_COUNT);
}
