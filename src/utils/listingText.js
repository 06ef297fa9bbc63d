import i18n from '../locales/i18n';
import { formatPriceLevel, joinDetails } from './format';

// The official name of a province's central district, which says nothing to a visitor.
const CENTRAL_DISTRICT = 'Merkez';

export function getCityName(city) {
  return i18n.t(`cities:${city}`);
}

export function getAreaName(area) {
  return area.kind === 'city' ? getCityName(area.city) : area.name;
}

export function getListingTypeName({ category, subcategory }) {
  return i18n.t(
    subcategory === 'other'
      ? `catalog:categories.${category}.singular`
      : `catalog:subcategories.${subcategory}`,
  );
}

export function getLocalityName({ city, district }) {
  return district && district !== CENTRAL_DISTRICT ? district : getCityName(city);
}

/** Returns a line such as "Meze · ₺₺₺ · Kadıköy". */
export function describeListing(listing) {
  return joinDetails(
    getListingTypeName(listing),
    formatPriceLevel(listing.priceLevel),
    getLocalityName(listing),
  );
}

export function formatAddress({ address, district, city }, language = i18n.language) {
  const cityName = i18n.t(`cities:${city}`, { lng: language });
  return [address, district !== CENTRAL_DISTRICT && district, cityName].filter(Boolean).join(', ');
}

/** Returns the intervals of one day, such as "08:30–12:00, 13:00–17:00". */
export function formatDayHours(hours, day) {
  const intervals = hours
    .filter((interval) => interval.day === day)
    .map(({ open, close }) =>
      open === '00:00' && close === '00:00'
        ? i18n.t('catalog:hours.alwaysOpen')
        : `${open}–${close}`,
    );
  return intervals.sort().join(', ') || i18n.t('catalog:hours.closed');
}
