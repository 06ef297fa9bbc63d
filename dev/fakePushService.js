import { fetchSentMessages } from './sentMessages';

const POLL_INTERVAL_MS = 1000;

const pushToken = `fake-${Math.random().toString(36).slice(2)}`;
let offset = 0;

async function deliverMessages(listener) {
  // While the server restarts or the device is offline, a later poll catches up.
  const result = await fetchSentMessages(offset).catch(() => null);
  if (result && result.nextOffset !== offset) {
    offset = result.nextOffset;
    result.items.filter((message) => message.to === pushToken).forEach(listener);
  }
}

/** @type {import('../src/device').PushService} Delivers what the server's fake push sender sent. */
export const fakePushService = {
  register: async () => pushToken,
  onMessage(listener) {
    const timer = setInterval(() => deliverMessages(listener), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
