import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FavoriteKeyList']>} */
export function listFavoriteKeys() {
  return client.get('/favorites');
}

/** @returns {Promise<Schemas['FavoriteListingPage']>} */
export function listFavoriteListings(params) {
  return client.get('/favorites/listings', { params });
}

/** @returns {Promise<Schemas['FavoriteEventPage']>} */
export function listFavoriteEvents(params) {
  return client.get('/favorites/events', { params });
}

/** @param {Schemas['FavoriteKey']} key */
export function addFavorite({ targetType, targetId }) {
  return client.put(`/favorites/${targetType}/${targetId}`);
}

/** @param {Schemas['FavoriteKey']} key */
export function removeFavorite({ targetType, targetId }) {
  return client.delete(`/favorites/${targetType}/${targetId}`);
}

/** @param {Schemas['FavoriteKey']} key */
export function markFavoriteSeen({ targetType, targetId }) {
  return client.post(`/favorites/${targetType}/${targetId}/seen`);
}
