import { createPersistedStore } from './persistedStore';

/**
 * The index of what `savedCityService` has stored. `cities` holds
 * `{ city, savedAt, listingCount, byteCount }`. All cities share one copy of the articles.
 */
export const useSavedCityStore = createPersistedStore('savedCities', () => ({
  cities: [],
  articleCount: 0,
  articleByteCount: 0,
}));

export function selectTotalByteCount({ cities, articleByteCount }) {
  return cities.reduce((total, { byteCount }) => total + byteCount, articleByteCount);
}
