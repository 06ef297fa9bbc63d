import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TipPage']>} */
export function listTips(params) {
  return client.get('/tips', { params });
}

/** @param {Schemas['TipInput']} tip */
export function createTip(tip) {
  return client.post('/tips', tip);
}

export function deleteTip(tipId) {
  return client.delete(`/tips/${tipId}`);
}
