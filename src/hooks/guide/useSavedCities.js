import { useMutation, useQuery } from '@tanstack/react-query';
import { readSavedContent, removeSavedCity, saveCity } from '../../services/savedCityService';
import { useSavedCityStore } from '../../stores/savedCityStore';

// Saves and removals share the stored articles, so they run one at a time.
const MUTATION_OPTIONS = { scope: { id: 'savedCities' }, meta: { invalidates: ['savedCities'] } };

export function useSaveCity() {
  return useMutation({ mutationFn: saveCity, ...MUTATION_OPTIONS });
}

export function useRemoveSavedCity() {
  return useMutation({ mutationFn: removeSavedCity, ...MUTATION_OPTIONS });
}

/**
 * Fills `query` from the saved cities while it has no data and cannot reach the server.
 * @param {(content: { articles: object[], listings: object[] }) => unknown} selectData Returns
 *   undefined if the saved content cannot answer the query.
 */
export function useSavedFallback(query, selectData) {
  const hasSavedCities = useSavedCityStore((state) => state.cities.length > 0);
  const isUnreachable = query.isPaused || query.error?.code === 'unreachable';
  const hasOwnData = query.data !== undefined && !query.isPlaceholderData;
  const isEnabled = hasSavedCities && isUnreachable && !hasOwnData;
  const { data: content } = useQuery({
    queryKey: ['savedCities'],
    queryFn: readSavedContent,
    enabled: isEnabled,
    networkMode: 'always',
    staleTime: Infinity,
  });

  const data = isEnabled && content ? selectData(content) : undefined;
  return data ? { ...query, data, isPlaceholderData: false, hasNextPage: false } : query;
}
