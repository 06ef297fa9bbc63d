import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ListingPage']>} */
export function listListings(params) {
  return client.get('/listings', { params });
}

/** @returns {Promise<Schemas['Listing']>} */
export function getListing(listingId) {
  return client.get(`/listings/${listingId}`);
}

/** @returns {Promise<Schemas['MapMarkerList']>} */
export function listMapMarkers(params) {
  return client.get('/map', { params });
}
