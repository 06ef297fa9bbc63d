import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { setApiUrl } from '../api/client';
import i18n, { applyLanguage } from '../locales/i18n';
import { restoreStores } from '../stores/persistedStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { fontAssets } from '../theme/typography';
import { watchConnectivity } from './connectivity';
import { queryClient } from './queryClient';
import { restoreSession } from './sessionService';

/** Loads everything that the first screen needs. It makes no blocking network request. */
export async function initializeApp({ adapters, apiUrl }) {
  function applyPreferences({ language, appearance }) {
    applyLanguage(language);
    adapters.setAppearance(appearance);
  }

  setApiUrl(apiUrl);
  watchConnectivity(apiUrl);
  await Promise.all([restoreStores(), loadAsync({ ...fontAssets, ...Ionicons.font })]);
  applyPreferences(usePreferencesStore.getState());
  usePreferencesStore.subscribe(applyPreferences);
  // The server translates names, descriptions and notifications.
  i18n.on('languageChanged', () => queryClient.invalidateQueries());
  await restoreSession(adapters);
}
