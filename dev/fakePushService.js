import { createPersistedStore } from '../src/stores/persistedStore';
import { fetchSentMessages } from './sentMessages';

const POLL_INTERVAL_MS = 1000;

// Like a vendor's token, it stays the same across launches. `offset` counts the messages read.
const store = createPersistedStore('fakePush', () => ({ pushToken: null, offset: 0 }));

async function deliverMessages(listener) {
  // While the server restarts or the device is offline, a later poll catches up.
  const result = await fetchSentMessages(store.getState().offset).catch(() => null);
  const { pushToken, offset } = store.getState();
  if (result && result.nextOffset !== offset) {
    store.setState({ offset: result.nextOffset });
    result.items.filter((message) => message.to === pushToken).forEach(listener);
  }
}

/** @type {import('../src/device').PushService} Delivers what the server's fake push sender sent. */
export const fakePushService = {
  async register() {
    const pushToken = store.getState().pushToken ?? `fake-${Math.random().toString(36).slice(2)}`;
    store.setState({ pushToken });
    return pushToken;
  },
  onMessage(listener) {
    const timer = setInterval(() => deliverMessages(listener), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
