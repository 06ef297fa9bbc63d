import { setCredentials } from '../api/client';
import i18n from '../locales/i18n';
import { dismissModals } from '../stores/modalStore';
import { resetMemberStores } from '../stores/persistedStore';
import { useSessionStore } from '../stores/sessionStore';
import { openOfflineCache } from './offlineCache';
import { queryClient } from './queryClient';
import { connectRealtime, disconnectRealtime } from './realtime';
import { showErrorToast } from './toast';

const TOKEN_KEY = 'sessionToken';

/** Removes the member's token, stores, cache, notifications and drafts from the device. */
export async function clearSession(device) {
  setCredentials(null);
  disconnectRealtime();
  dismissModals();
  resetMemberStores();
  queryClient.resetQueries();
  await device.secureStore.removeItem(TOKEN_KEY);
  await openOfflineCache();
  await device.notifications.clearAll();
  await device.files.clearDraftFiles();
}

function handleRevocation(device) {
  showErrorToast(i18n.t('account:sessionEnded'));
  return clearSession(device);
}

function activateToken(device, token) {
  setCredentials({ token, onRevoked: () => handleRevocation(device) });
  connectRealtime(token);
}

export async function restoreSession(device) {
  const token = await device.secureStore.getItem(TOKEN_KEY);
  const { user } = useSessionStore.getState();
  // The keychain outlives a reinstall, and AsyncStorage can be restored from a backup without it.
  if (Boolean(token) !== Boolean(user)) {
    await clearSession(device);
    return;
  }
  await openOfflineCache(user?.id);
  if (token) {
    activateToken(device, token);
  }
}

export async function startSession(device, { token, user }) {
  await device.secureStore.setItem(TOKEN_KEY, token);
  activateToken(device, token);
  useSessionStore.setState({ user });
  await openOfflineCache(user.id);
  queryClient.invalidateQueries();
}
