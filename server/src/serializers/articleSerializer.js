import { serializeListingSummary } from './listingSerializer.js';
import { serializePhoto } from './mediaSerializer.js';

export function serializeArticleSummary(row) {
  return {
    id: row.id,
    slug: row.slug,
    language: row.language,
    type: row.type,
    topic: row.topic,
    title: row.title,
    summary: row.summary,
    readingMinutes: row.readingMinutes,
    city: row.city,
    icon: row.icon,
    artwork: row.artwork,
    photo: serializePhoto(row.photoId),
    publishedAt: row.publishedAt,
  };
}

/** @param {object} row An article as `addLinkedListings` returns it. */
export function serializeArticle(row, language) {
  return {
    ...serializeArticleSummary(row),
    body: row.body,
    tags: JSON.parse(row.tags),
    linkedListingIds: row.linkedListings.map((listing) => listing.id),
    linkedListings: row.linkedListings.map((listing) => serializeListingSummary(listing, language)),
    updatedAt: row.updatedAt,
  };
}
