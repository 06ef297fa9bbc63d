import { normalizeSearchText } from '../utils/searchText';
import { createMemberStore } from './persistedStore';

const MAX_SEARCH_COUNT = 8;

export const useRecentSearchStore = createMemberStore('recentSearches', (set) => ({
  searches: [],
  addSearch: (text) =>
    set(({ searches }) => {
      const otherSearches = searches.filter(
        (search) => normalizeSearchText(search) !== normalizeSearchText(text),
      );
      return { searches: [text, ...otherSearches].slice(0, MAX_SEARCH_COUNT) };
    }),
  clearSearches: () => set({ searches: [] }),
}));
