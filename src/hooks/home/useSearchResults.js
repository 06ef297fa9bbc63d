import { useListings } from '../catalog/useListings';
import { useEvents } from '../events/useEvents';
import { useArticles } from '../guide/useArticles';

/** Searches places, events and articles at once. Nothing is fetched without `q`. */
export function useSearchResults(q) {
  const options = { enabled: Boolean(q) };
  return {
    places: useListings({ q }, options),
    events: useEvents({ q }, options),
    articles: useArticles({ q }, options),
  };
}
