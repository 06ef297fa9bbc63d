import { BOOKABLE_CATEGORIES, MAX_NIGHT_COUNT, MAX_TAXI_DAYS_AHEAD } from '../constants/bookings';
import i18n from '../locales/i18n';
import { countDaysBetween, getTurkeyDate } from './dates';
import { getDistanceMeters } from './geo';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const TAXI_SERVICE_RADIUS_KILOMETERS = 100;

export function hasOffers({ category, minPrice }) {
  return BOOKABLE_CATEGORIES.includes(category) && minPrice !== null;
}

/** Returns a message for each of `from` and `to` that the server would refuse. */
export function findDateErrors({ kind, from, to }) {
  const errors = {};
  if (from < getTurkeyDate()) {
    errors.from = i18n.t('bookings:errors.startInPast');
  }
  if (to <= from) {
    errors.to = i18n.t('bookings:errors.endNotAfterStart', { context: kind });
  } else if (countDaysBetween(from, to) > MAX_NIGHT_COUNT) {
    errors.to = i18n.t('bookings:errors.tooLong', { context: kind, limit: MAX_NIGHT_COUNT });
  }
  return errors;
}

/** Returns why `offer` cannot be booked for `guests`, or undefined. */
export function findOfferError(offer, guests) {
  if (!offer.isAvailable) {
    return i18n.t('bookings:errors.unavailable');
  }
  return guests > offer.capacity
    ? i18n.t('bookings:errors.tooManyGuests', { limit: offer.capacity })
    : undefined;
}

export function canMemberCancel({ status, from }) {
  return ['requested', 'confirmed'].includes(status) && getTurkeyDate() <= from;
}

export function findPickupError(operator, pickup) {
  const kilometers = TAXI_SERVICE_RADIUS_KILOMETERS;
  return getDistanceMeters(operator, pickup) > kilometers * 1000
    ? i18n.t('taxi:errors.pickupTooFar', { kilometers })
    : undefined;
}

export function findPickupTimeError(instant) {
  const daysAhead = (instant - Date.now()) / MILLISECONDS_PER_DAY;
  return daysAhead > 0 && daysAhead <= MAX_TAXI_DAYS_AHEAD
    ? undefined
    : i18n.t('taxi:errors.timeOutOfRange', { days: MAX_TAXI_DAYS_AHEAD });
}
