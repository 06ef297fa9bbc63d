import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {'revisions' | 'claims' | 'ads'} ReviewQueue */

/** @returns {Promise<Schemas['QueueCounts']>} */
export function countQueueItems() {
  return client.get('/moderation/counts');
}

/** @param {{ queue: ReviewQueue }} params */
export function listQueueItems({ queue, ...params }) {
  return client.get(`/moderation/${queue}`, { params });
}

export function approveQueueItem({ queue, itemId, input }) {
  return client.post(`/moderation/${queue}/${itemId}/approve`, input);
}

export function rejectQueueItem({ queue, itemId, reason }) {
  return client.post(`/moderation/${queue}/${itemId}/reject`, { reason });
}

/** @returns {Promise<Schemas['ListingPage']>} */
export function listOwnerlessListings(params) {
  return client.get('/moderation/listings', { params });
}

/** @returns {Promise<Schemas['ListingDetails']>} */
export function getOwnerlessListing(listingId) {
  return client.get(`/moderation/listings/${listingId}`);
}

/** @param {{ listingId?: string, input: Schemas['ListingInput'] }} listing */
export function saveOwnerlessListing({ listingId, input }) {
  return listingId
    ? client.put(`/moderation/listings/${listingId}`, input)
    : client.post('/moderation/listings', input);
}

export function deleteOwnerlessListing(listingId) {
  return client.delete(`/moderation/listings/${listingId}`);
}
