import { ARTWORK } from '../constants/artwork';
import { EVENT_KINDS } from '../constants/events';
import i18n from '../locales/i18n';
import { formatDate, formatTime, getTurkeyDate } from './dates';
import { joinDetails } from './format';
import { getCityName } from './listingText';

const DAY_MS = 24 * 60 * 60 * 1000;

/** An event that only runs past midnight, such as a late concert, counts as one day. */
export function isMultiDayEvent({ startsAt, endsAt }) {
  return new Date(endsAt) - new Date(startsAt) >= DAY_MS;
}

export function hasEventEnded({ endsAt }) {
  return new Date(endsAt) <= new Date();
}

/** Returns "9 Jan – 20 Jan" for several days, or else "Sat, 9 Jan · 19:00–22:00". */
export function formatEventPeriod(event, { showsDate = true } = {}) {
  const instants = [event.startsAt, event.endsAt];
  if (isMultiDayEvent(event)) {
    return instants.map((instant) => formatDate(getTurkeyDate(instant), 'D MMM')).join(' – ');
  }
  return joinDetails(
    showsDate && formatDate(getTurkeyDate(event.startsAt)),
    instants.map(formatTime).join('–'),
  );
}

/** Returns a line such as "Concert · Pera Museum". */
export function describeEvent({ kind, venueName, city }) {
  return joinDetails(i18n.t(`events:kinds.${kind}`), venueName || getCityName(city));
}

export function formatEventLocation({ venueName, city }) {
  return [venueName, getCityName(city)].filter(Boolean).join(', ');
}

/** Returns the image source of an event's card: its photo, or an illustration. */
export function getEventThumbnail({ thumbUrl, kind }) {
  return thumbUrl ?? ARTWORK[EVENT_KINDS[kind].cover];
}
