import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ChannelPage']>} */
export function listChannels(params) {
  return client.get('/channels', { params });
}

/** @returns {Promise<Schemas['Channel']>} */
export function getChannel(channelId) {
  return client.get(`/channels/${channelId}`);
}
