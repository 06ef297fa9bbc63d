import { createPersistedStore } from './persistedStore';

/** The area in which lists and the map open. `name` is set for anything smaller than a province. */
const DEFAULT_AREA = { kind: 'city', city: 'istanbul', district: null, lat: 41.0225, lng: 28.9805 };

export const usePreferencesStore = createPersistedStore('preferences', (set) => ({
  area: DEFAULT_AREA,
  language: 'system',
  appearance: 'system',
  setArea: (area) => set({ area }),
  setLanguage: (language) => set({ language }),
  setAppearance: (appearance) => set({ appearance }),
}));
