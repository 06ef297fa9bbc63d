import i18n from '../locales/i18n';
import { countDaysBetween, formatDate } from './dates';
import { formatPrice, joinDetails } from './format';
import { formatAddress } from './listingText';

const REFERENCE_DIGIT_COUNT = 6;

/** Returns "14–17 Jan" or "30 Jan – 2 Feb". */
export function formatDateRange({ from, to }) {
  const end = formatDate(to, 'D MMM');
  return formatDate(from, 'YYYY-MM') === formatDate(to, 'YYYY-MM')
    ? `${formatDate(from, 'D')}–${end}`
    : `${formatDate(from, 'D MMM')} – ${end}`;
}

/** Returns "3 nights", or "3 days" for a rental. */
export function formatBookingLength({ kind, from, to }) {
  return i18n.t('bookings:length', { context: kind, count: countDaysBetween(from, to) });
}

export function describeBookingDates(booking) {
  return joinDetails(formatDateRange(booking), formatBookingLength(booking));
}

export function formatGuestCount({ kind, guests }) {
  return i18n.t('bookings:guestCount', { context: kind, count: guests });
}

export function formatUnitPrice(kind, price) {
  return i18n.t('bookings:unitPrice', { context: kind, price: formatPrice(price) });
}

export function formatBookingTotal({ total }) {
  return total === null ? i18n.t('bookings:priceOnRequest') : formatPrice(total);
}

export function formatBookingReference({ id }) {
  return `TK-${id.padStart(REFERENCE_DIGIT_COUNT, '0')}`;
}

export function formatBookingAddress({ listing, listingAddress }, language) {
  return formatAddress({ ...listing, address: listingAddress }, language);
}
