import { getDisplayName } from './listingSerializer.js';
import { serializePhoto } from './mediaSerializer.js';
import { serializeAuthor } from './userSerializer.js';

export function serializeGalleryPhoto(row, language) {
  const { url, thumbUrl } = serializePhoto(row.mediaId);
  const listingName = getDisplayName(row, language);
  return {
    id: row.id,
    userId: row.userId,
    author: serializeAuthor(row),
    url,
    thumbUrl,
    caption: row.caption,
    city: row.city,
    listingId: listingName ? row.listingId : null,
    listingName,
    status: row.status,
    rejectReason: row.rejectReason,
    createdAt: row.createdAt,
  };
}
