import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getListing, listListings, listMapMarkers } from '../../api/listings';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { selectSavedListing, selectSavedListings } from '../../utils/savedListings';
import { useSavedFallback } from '../guide/useSavedCities';
import { usePagedQuery } from '../usePagedQuery';

/** Lists are kept for offline use, except searches and lists whose key contains a position. */
export function useListings(params, options) {
  const isKept = !params.q && params.lat === undefined;
  const query = usePagedQuery({
    queryKey: ['listings', 'list'],
    fetchPage: listListings,
    params,
    ...(isKept && OFFLINE_QUERY),
    ...options,
  });
  return useSavedFallback(query, (content) => selectSavedListings(content, params));
}

export function useListing(listingId) {
  const query = useQuery({
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => getListing(listingId),
    enabled: Boolean(listingId),
    ...OFFLINE_QUERY,
  });
  return useSavedFallback(query, (content) => selectSavedListing(content, listingId));
}

export function useMapMarkers(params) {
  return useQuery({
    queryKey: ['listings', 'map', params],
    queryFn: () => listMapMarkers(params),
    placeholderData: keepPreviousData,
  });
}
