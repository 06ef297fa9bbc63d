import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AdPage']>} */
export function listAds(params) {
  return client.get('/ads', { params });
}

/** @returns {Promise<Schemas['AdPage']>} */
export function listOwnAds(params) {
  return client.get('/me/ads', { params });
}

/** @returns {Promise<Schemas['Ad']>} */
export function getAd(adId) {
  return client.get(`/ads/${adId}`);
}

/** @param {{ adId?: string, input: Schemas['AdInput'] }} ad */
export function saveAd({ adId, input }) {
  return adId ? client.put(`/ads/${adId}`, input) : client.post('/ads', input);
}

export function markAdSold(adId) {
  return client.post(`/ads/${adId}/sold`);
}

export function renewAd(adId) {
  return client.post(`/ads/${adId}/renew`);
}

export function deleteAd(adId) {
  return client.delete(`/ads/${adId}`);
}
