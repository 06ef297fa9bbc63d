import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AreaList']>} */
export function listCities(q) {
  return client.get('/cities', { params: { q } });
}

/** @returns {Promise<Schemas['GeocodeResultList']>} */
export function geocodeText({ q, city }) {
  return client.get('/geocode', { params: { q, city } });
}

/** @returns {Promise<Schemas['GeocodeResult']>} */
export function reverseGeocode({ lat, lng }) {
  return client.get('/geocode/reverse', { params: { lat, lng } });
}
