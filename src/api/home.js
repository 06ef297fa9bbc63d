import { client } from './client';

/** @returns {Promise<import('./schema').components['schemas']['HomeContent']>} */
export function getHomeContent(params) {
  return client.get('/home', { params });
}
