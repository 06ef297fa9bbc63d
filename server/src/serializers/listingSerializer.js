import { convertToLira } from '../utils/money.js';
import { serializePhoto } from './mediaSerializer.js';

/** Returns the name of a listing or place in `language`, or its Turkish name. */
export function getDisplayName({ name, nameEn, nameRu }, language) {
  return { en: nameEn, ru: nameRu ?? nameEn }[language] ?? name;
}

function serializeCommonFields(listing, { hours, photoIds }, language) {
  return {
    id: listing.id,
    category: listing.category,
    subcategory: listing.subcategory,
    name: listing.name,
    displayName: getDisplayName(listing, language),
    city: listing.city,
    district: listing.district,
    lat: listing.lat,
    lng: listing.lng,
    hours,
    priceLevel: listing.priceLevel,
    minPrice: convertToLira(listing.matchingPriceKurus ?? listing.minPriceKurus),
    isOnDuty: listing.isOnDuty,
    thumbUrl: serializePhoto(photoIds[0])?.thumbUrl ?? null,
    artwork: listing.artwork,
    ratingAvg:
      listing.ratingCount > 0
        ? Math.round((10 * listing.ratingSum) / listing.ratingCount) / 10
        : null,
    ratingCount: listing.ratingCount,
  };
}

/** @param {object} row A row selected with LISTING_SUMMARY_COLUMNS. */
export function serializeListingSummary(row, language) {
  return serializeCommonFields(
    row,
    { hours: JSON.parse(row.hours), photoIds: JSON.parse(row.photoIds) },
    language,
  );
}

/** @param {object} row A row of `selectWithListingAndMember`, whose `id` is not the listing's. */
export function serializeJoinedListing(row, language) {
  return serializeListingSummary({ ...row, id: row.listingId }, language);
}

/** @param {object} listing A listing as `findListing` returns it. */
export function serializeListing(listing, language) {
  return {
    ...serializeCommonFields(listing, listing, language),
    ownerId: listing.ownerId,
    status: listing.status,
    alternativeNames: listing.alternativeNames,
    description:
      { tr: listing.descriptionTr, ru: listing.descriptionRu }[language] ?? listing.description,
    address: listing.address,
    phone: listing.phone,
    website: listing.website,
    photos: listing.photoIds.map((photoId) => serializePhoto(photoId).url),
    permitNumber: listing.permitNumber,
    attribution: listing.attribution,
    updatedAt: listing.updatedAt,
  };
}

function roundCoordinate(degrees) {
  return Math.round(degrees * 1e6) / 1e6;
}

export function serializeMapMarker(cell) {
  const count = Number(cell.listingCount);
  const marker = {
    count,
    lat: roundCoordinate(cell.latSum / count),
    lng: roundCoordinate(cell.lngSum / count),
  };
  if (count > 1) {
    return marker;
  }
  return {
    ...marker,
    listingId: cell.idSum,
    category: cell.category,
    minPrice: convertToLira(cell.matchingPriceKurus) ?? undefined,
  };
}
