import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['QueueCounts']>} */
export function countQueueItems() {
  return client.get('/moderation/counts');
}
