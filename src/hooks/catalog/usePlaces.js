import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { geocodeText, listCities, reverseGeocode } from '../../api/places';
import { OFFLINE_QUERY } from '../../services/offlineCache';

export function useCities(q) {
  return useQuery({
    queryKey: ['cities', q],
    queryFn: () => listCities(q),
    select: (data) => data.items,
    placeholderData: keepPreviousData,
    ...(!q && OFFLINE_QUERY),
  });
}

export function useGeocode({ q, city }) {
  return useQuery({
    queryKey: ['geocode', q, city],
    queryFn: () => geocodeText({ q, city }),
    select: (data) => data.items,
    placeholderData: keepPreviousData,
  });
}

export function useReverseGeocode() {
  return useMutation({ mutationFn: reverseGeocode });
}
