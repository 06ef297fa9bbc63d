import i18n from '../locales/i18n';
import { formatDate, getTurkeyDate } from './dates';
import { formatPrice, joinDetails } from './format';
import { getCityName } from './listingText';

export function formatAdPrice({ price }) {
  if (price === null) {
    return i18n.t('ads:noPrice');
  }
  return price === 0 ? i18n.t('ads:free') : formatPrice(price);
}

export function describeAd({ category, city }) {
  return joinDetails(i18n.t(`ads:categories.${category}`), getCityName(city));
}

/** Tells the seller what the ad's status means for them. */
export function describeAdStatus({ status, rejectReason, expiresAt }) {
  return i18n.t(`ads:statusDetails.${status}`, {
    reason: rejectReason,
    date: expiresAt && formatDate(getTurkeyDate(expiresAt), 'D MMMM'),
  });
}
