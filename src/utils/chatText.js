import i18n from '../locales/i18n';
import { addDays, formatDate, formatTimeAgo, getTurkeyDate } from './dates';

/** Returns the line below a name in the inbox. */
export function describeLastMessage({ kind, lastMessage }) {
  if (!lastMessage) {
    return i18n.t(kind === 'match' ? 'chat:preview.newMatch' : 'chat:preview.sayHello');
  }
  const text = lastMessage.kind === 'location' ? i18n.t('chat:location.title') : lastMessage.text;
  return lastMessage.isOwn ? i18n.t('chat:preview.own', { text }) : text;
}

export function formatMessageDay(instant) {
  const date = getTurkeyDate(instant);
  const today = getTurkeyDate();
  if (date === today) {
    return i18n.t('chat:today');
  }
  return addDays(date, 1) === today ? i18n.t('chat:yesterday') : formatDate(date, 'D MMMM YYYY');
}

export function formatRemainingTime(remainingSeconds) {
  const minutes = Math.max(1, Math.round(remainingSeconds / 60));
  if (minutes < 60) {
    return i18n.t('chat:location.endsInMinutes', { minutes });
  }
  const duration = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
  return i18n.t(
    duration.minutes === 0 ? 'chat:location.endsInWholeHours' : 'chat:location.endsInHours',
    duration,
  );
}

export function formatPositionAge(share) {
  return i18n.t('chat:location.updated', { time: formatTimeAgo(share.updatedAt) });
}
