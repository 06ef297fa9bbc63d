import { getDisplayName, serializeListingSummary } from './listingSerializer.js';
import { serializePhoto } from './mediaSerializer.js';

/** @param {object} row A row selected with `selectEventSummary`. */
export function serializeEventSummary(row, language) {
  return {
    id: row.id,
    title: row.title,
    kind: row.kind,
    city: row.city,
    venueListingId: row.venueListingId,
    venueName: getDisplayName(row, language) ?? row.locationName,
    thumbUrl: serializePhoto(row.photoId)?.thumbUrl ?? null,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
  };
}

export function serializeEvent(row, venue, language) {
  return {
    ...serializeEventSummary(row, language),
    description: row.description,
    locationName: row.locationName,
    photo: serializePhoto(row.photoId),
    venue: venue ? serializeListingSummary(venue, language) : null,
    updatedAt: row.updatedAt,
  };
}
