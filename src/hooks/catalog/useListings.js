import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getListing, listListings, listMapMarkers } from '../../api/listings';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { usePagedQuery } from '../usePagedQuery';

/** Lists are kept for offline use, except searches and lists whose key contains a position. */
export function useListings(params, options) {
  const isKept = !params.q && params.lat === undefined;
  return usePagedQuery({
    queryKey: ['listings', 'list'],
    fetchPage: listListings,
    params,
    ...(isKept && OFFLINE_QUERY),
    ...options,
  });
}

export function useListing(listingId) {
  return useQuery({
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => getListing(listingId),
    enabled: Boolean(listingId),
    ...OFFLINE_QUERY,
  });
}

export function useMapMarkers(params) {
  return useQuery({
    queryKey: ['listings', 'map', params],
    queryFn: () => listMapMarkers(params),
    select: (data) => data.items,
    placeholderData: keepPreviousData,
  });
}
