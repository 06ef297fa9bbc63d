import { assertFound } from '../errors.js';
import * as channelModel from '../models/channelModel.js';
import { normalizeHttpsUrl } from '../utils/urls.js';

function normalizeChannel({ streamUrl, pageUrl, ...fields }) {
  return {
    ...fields,
    streamUrl: streamUrl ? normalizeHttpsUrl(streamUrl, 'streamUrl') : null,
    pageUrl: normalizeHttpsUrl(pageUrl, 'pageUrl'),
  };
}

export function createChannel(transaction, input) {
  return channelModel.insertChannel(transaction, normalizeChannel(input));
}

export async function updateChannel(transaction, channelId, input) {
  assertFound(await channelModel.updateChannel(transaction, channelId, normalizeChannel(input)));
}

export async function deleteChannel(transaction, channelId) {
  assertFound(await channelModel.deleteChannel(transaction, channelId));
}
