import i18n from '../locales/i18n';

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatNumber(value, fractionDigits = 0) {
  return value.toLocaleString(i18n.language, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function formatPrice(lira) {
  return `₺${formatNumber(lira, Number.isInteger(lira) ? 0 : 2)}`;
}

export function formatPriceLevel(priceLevel) {
  return '₺'.repeat(priceLevel ?? 0);
}

export function formatDistance(meters) {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return i18n.t('units.meters', { value: roundedMeters });
  }
  return i18n.t('units.kilometers', {
    value: formatNumber(meters / 1000, meters < 10_000 ? 1 : 0),
  });
}

/** Groups the digits of a Turkish number in E.164. Other numbers are returned unchanged. */
export function formatPhone(phone) {
  return phone
    .replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '+90 $1 $2 $3 $4')
    .replace(/^\+90444(\d)(\d{3})$/, '444 $1 $2');
}
