import { useListingSearch } from '../catalog/useListingSearch';
import { useEvents } from '../events/useEvents';
import { useArticles } from '../guide/useArticles';

/**
 * Searches places, events and articles at once, and returns the props of each one's result list.
 * Nothing is fetched without `q`.
 */
export function useSearchResults(q) {
  const options = { enabled: Boolean(q) };
  return {
    places: useListingSearch(q, options),
    events: { query: useEvents({ q }, options) },
    articles: { query: useArticles({ q }, options) },
  };
}
