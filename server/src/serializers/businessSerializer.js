import { pick, sortBy } from 'lodash-es';
import { PUBLIC_SCALAR_FIELDS } from '../constants/listingFields.js';
import { isPublished } from '../utils/listingDetails.js';
import { convertToLira } from '../utils/money.js';
import { serializeJoinedListing } from './listingSerializer.js';
import { serializePhoto } from './mediaSerializer.js';
import { serializeAuthor } from './userSerializer.js';

const DETAIL_FIELDS = [...PUBLIC_SCALAR_FIELDS, 'alternativeNames'];

/** The editable fields of a listing or of a revision. */
export function serializeListingDetails(details) {
  return {
    ...pick(details, DETAIL_FIELDS),
    hours: sortBy(details.hours, ['day', 'open']),
    photos: details.photoIds.map(serializePhoto),
  };
}

export function serializeOwnedListing(row) {
  return {
    id: row.id,
    status: row.revisionStatus ?? row.status,
    rejectReason: row.revisionRejectReason ?? row.rejectReason,
    isPublished: isPublished(row),
    isHidden: row.status === 'hidden',
    isOnDuty: row.isOnDuty,
    requestCount: Number(row.bookingRequestCount) + Number(row.taxiRequestCount),
    details: serializeListingDetails(row.revisionDetails ?? row),
  };
}

export function serializeRevision(row) {
  const details = serializeListingDetails(row.details);
  const previousDetails = isPublished(row) ? serializeListingDetails(row) : null;
  return {
    id: row.revisionId,
    listingId: row.id,
    owner: serializeAuthor(row),
    details,
    previousDetails,
    createdAt: row.submittedAt,
  };
}

export function serializeClaim(row, language) {
  return {
    id: row.id,
    listing: serializeJoinedListing(row, language),
    listingPhone: row.listingPhone,
    claimant: serializeAuthor(row),
    phone: row.phone,
    evidence: row.evidence,
    permitNumber: row.permitNumber,
    status: row.status,
    rejectReason: row.rejectReason,
    createdAt: row.createdAt,
  };
}

export function serializeOffer(offer) {
  return {
    id: offer.id,
    name: offer.name,
    photo: serializePhoto(offer.photoId),
    capacity: offer.capacity,
    quantity: offer.quantity,
    price: convertToLira(offer.priceKurus),
    isAvailable: offer.isAvailable,
  };
}
