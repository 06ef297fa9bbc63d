import i18n from '../locales/i18n';
import { formatWeekday } from './dates';
import { formatPhone, formatPriceLevel } from './format';
import { formatAddress, formatDayHours, getListingTypeName } from './listingText';
import { WEEK_DAYS } from './openingHours';

const COORDINATE_DIGIT_COUNT = 5;

function labelValues(valuesByField) {
  return Object.entries(valuesByField).map(([name, value]) => ({
    label: i18n.t(`business:fields.${name}`),
    value: value || '',
  }));
}

/** Lists the contact details and translations of ListingDetails as `{ label, value }`. */
export function listListingFacts(details) {
  return labelValues({
    address: formatAddress(details),
    phone: details.phone && formatPhone(details.phone),
    website: details.website,
    permitNumber: details.category === 'housing' && details.permitNumber,
    nameEn: details.nameEn,
    nameRu: details.nameRu,
    alternativeNames: details.alternativeNames.join(', '),
    descriptionTr: details.descriptionTr,
    descriptionRu: details.descriptionRu,
  });
}

function listComparedFacts(details) {
  const mainFacts = labelValues({
    name: details.name,
    subcategory: getListingTypeName(details),
    description: details.description,
    priceLevel: formatPriceLevel(details.priceLevel),
    location: [details.lat, details.lng]
      .map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT))
      .join(', '),
  });
  const dailyHours = WEEK_DAYS.map((day) => ({
    label: i18n.t('business:hours.ofDay', { day: formatWeekday(day) }),
    value: details.hours.length > 0 ? formatDayHours(details.hours, day) : '',
  }));
  return [...mainFacts, ...listListingFacts(details), ...dailyHours];
}

/** Lists what differs between two ListingDetails, photos aside, as `{ label, previousValue, value }`. */
export function listListingChanges(previousDetails, details) {
  const previousFacts = listComparedFacts(previousDetails);
  return listComparedFacts(details)
    .map((fact, index) => ({ ...fact, previousValue: previousFacts[index].value }))
    .filter(({ previousValue, value }) => previousValue !== value);
}

/** Returns the photos of `details` that `otherDetails` lacks. */
export function listExtraPhotos(details, otherDetails) {
  return details.photos.filter((photo) => !otherDetails.photos.some(({ id }) => id === photo.id));
}
