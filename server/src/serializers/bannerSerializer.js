import { serializePhoto } from './mediaSerializer.js';

export function serializeBanner(row) {
  return {
    id: row.id,
    title: row.title,
    photo: serializePhoto(row.photoId),
    listingId: row.listingId,
    url: row.url,
  };
}

/** A banner with its schedule and counts, which only moderators see. */
export function serializeBannerCampaign(row) {
  return {
    ...serializeBanner(row),
    city: row.city,
    startDate: row.startDate,
    endDate: row.endDate,
    viewCount: row.viewCount,
    tapCount: row.tapCount,
  };
}
