import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OwnedListingPage']>} */
export function listOwnedListings(params) {
  return client.get('/me/listings', { params });
}

/** @returns {Promise<Schemas['OwnedListing']>} */
export function getOwnedListing(listingId) {
  return client.get(`/me/listings/${listingId}`);
}

/** @param {{ listingId?: string, input: Schemas['ListingInput'] }} listing */
export function saveOwnedListing({ listingId, input }) {
  return listingId ? client.put(`/listings/${listingId}`, input) : client.post('/listings', input);
}

/** @returns {Promise<Schemas['OwnedListing']>} */
export function discardRevision(listingId) {
  return client.delete(`/me/listings/${listingId}/revision`);
}

export function updateListingAvailability({ listingId, ...changes }) {
  return client.patch(`/listings/${listingId}`, changes);
}

export function deleteOwnedListing(listingId) {
  return client.delete(`/listings/${listingId}`);
}

/** @returns {Promise<Schemas['ClaimPage']>} */
export function listOwnClaims(params) {
  return client.get('/me/claims', { params });
}

export function createClaim({ listingId, ...claim }) {
  return client.post(`/listings/${listingId}/claims`, claim);
}

export function withdrawClaim(claimId) {
  return client.delete(`/me/claims/${claimId}`);
}
