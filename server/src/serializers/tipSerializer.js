import { getDisplayName } from './listingSerializer.js';
import { serializeAuthor } from './userSerializer.js';

export function serializeTip(row, language) {
  return {
    id: row.id,
    userId: row.userId,
    author: serializeAuthor(row),
    text: row.text,
    rating: row.rating,
    isFromBooking: row.isFromBooking,
    listingId: row.listingId,
    listingName: getDisplayName(row, language),
    city: row.city,
    createdAt: row.createdAt,
  };
}
