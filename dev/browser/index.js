import { copyText } from '../../src/services/externalApps';
import { showSuccessToast } from '../../src/services/toast';
import { backgroundLocation } from './backgroundLocation';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { MapView } from './MapView';
import { notifications } from './notifications';
import { radio } from './radio';
import { WebView } from './WebView';

/** Stand-ins for `nativeAdapters` in the browser preview. */
export const browserAdapters = {
  DateTimePicker,
  MapView,
  WebView,
  backgroundLocation,
  files,
  notifications,
  radio,
  calendar: {
    async addEvent({ title }) {
      showSuccessToast(`A phone opens its calendar here: ${title}`);
      return true;
    },
  },
  secureStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  createFilePart: async ({ uri }) => (await fetch(uri)).blob(),
  openSettings: () => showSuccessToast('A phone opens its settings here.'),
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  shareText: copyText,
};
