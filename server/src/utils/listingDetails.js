import { sortBy } from 'lodash-es';
import { SUBCATEGORIES } from '../constants/categories.js';
import { ValidationError } from '../errors.js';
import { normalizePhoneNumber } from './contacts.js';
import { isInTurkey } from './geo.js';
import { normalizeWebUrl } from './urls.js';

const MAX_WEBSITE_LENGTH = 500;

/** Whether a moderator has approved the listing, even if its owner hides it now. */
export function isPublished({ status }) {
  return status === 'approved' || status === 'hidden';
}

function normalizeWebsite(input) {
  const website = normalizeWebUrl(input, 'website');
  // Percent-encoding can make the URL longer than its input.
  if (website.length > MAX_WEBSITE_LENGTH) {
    throw new ValidationError('invalidUrl', { field: 'website' });
  }
  return website;
}

/**
 * Converts a ListingInput to the listing fields that the business form edits.
 * @throws {ValidationError} If the subcategory, position, phone or website is invalid.
 */
export function normalizeListingDetails(input) {
  const { category, subcategory = 'other', name, city, lat, lng } = input;
  if (!SUBCATEGORIES[category].includes(subcategory)) {
    throw new ValidationError('subcategoryMismatch', { field: 'subcategory' });
  }
  if (!isInTurkey(input)) {
    throw new ValidationError('outsideTurkey', { field: 'lat' });
  }
  return {
    category,
    subcategory,
    name,
    nameEn: input.nameEn || null,
    nameRu: input.nameRu || null,
    alternativeNames: input.alternativeNames ?? [],
    description: input.description ?? '',
    descriptionTr: input.descriptionTr || null,
    descriptionRu: input.descriptionRu || null,
    city,
    district: input.district || null,
    address: input.address || null,
    lat,
    lng,
    phone: input.phone ? normalizePhoneNumber(input.phone) : null,
    website: input.website ? normalizeWebsite(input.website) : null,
    hours: input.hours?.length ? sortBy(input.hours, ['day', 'open']) : null,
    priceLevel: input.priceLevel ?? null,
    photoIds: input.photoIds ?? [],
    permitNumber: (category === 'housing' && input.permitNumber) || null,
  };
}
