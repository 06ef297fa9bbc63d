import { convertToLira } from '../utils/money.js';
import { serializePhoto } from './mediaSerializer.js';
import { serializeAuthor } from './userSerializer.js';

export function serializeAd(row) {
  return {
    id: row.id,
    userId: row.userId,
    author: serializeAuthor(row),
    title: row.title,
    description: row.description,
    category: row.category,
    price: convertToLira(row.priceKurus),
    currency: 'TRY',
    city: row.city,
    photos: JSON.parse(row.photoIds).map(serializePhoto),
    contactMethod: row.contactMethod,
    phone: row.phone,
    status: row.status,
    rejectReason: row.rejectReason,
    version: row.version,
    submittedAt: row.submittedAt,
    publishedAt: row.publishedAt,
    expiresAt: row.expiresAt,
  };
}
