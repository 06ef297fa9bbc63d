import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const CITY_PACK_TIMEOUT_MS = 90_000;

/** @returns {Promise<Schemas['ArticlePage']>} */
export function listArticles(params) {
  return client.get('/articles', { params });
}

/** @returns {Promise<Schemas['Article']>} */
export function getArticle(idOrSlug) {
  return client.get(`/articles/${encodeURIComponent(idOrSlug)}`);
}

/** @returns {Promise<Schemas['CityPack']>} */
export function getCityPack(city) {
  return client.get(`/city-packs/${city}`, { timeout: CITY_PACK_TIMEOUT_MS });
}
