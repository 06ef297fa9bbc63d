import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listCities } from '../../api/places';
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
