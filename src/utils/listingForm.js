import { convertToFormFile } from '../hooks/media/useUploads';
import { formatPhone } from './format';
import { getCityName } from './listingText';

const TEXT_FIELDS = [
  'name',
  'nameEn',
  'nameRu',
  'description',
  'descriptionTr',
  'descriptionRu',
  'address',
  'website',
  'permitNumber',
];

/** Converts ListingDetails, or nothing for a new listing, to the values of the listing form. */
export function createListingFormValues(details = {}) {
  const { lat, lng, city, district } = details;
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, details[name] ?? ''])),
    category: details.category ?? null,
    subcategory: details.subcategory ?? 'other',
    alternativeNames: details.alternativeNames?.join('\n') ?? '',
    location: city ? { lat, lng, city, district } : null,
    phone: formatPhone(details.phone ?? ''),
    priceLevel: details.priceLevel ?? null,
    hours: details.hours ?? [],
    photos: details.photos?.map(convertToFormFile) ?? [],
  };
}

/** Converts the form's values to a ListingInput without `photoIds`. */
export function convertToListingInput({ location, photos, alternativeNames, ...fields }) {
  return {
    ...fields,
    ...location,
    alternativeNames: alternativeNames.split('\n').filter((name) => name.trim()),
  };
}

/** Returns a geocoder result's text without its district and city, which a listing stores apart. */
export function extractStreetAddress({ text, city, district }) {
  return text
    .split(', ')
    .filter((part) => part !== district && part !== getCityName(city))
    .join(', ');
}
