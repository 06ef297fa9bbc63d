import { useQuery } from '@tanstack/react-query';
import { getHomeContent } from '../../api/home';
import { OFFLINE_QUERY } from '../../services/offlineCache';

export function useHomeContent({ city, district }) {
  return useQuery({
    queryKey: ['home', city, district],
    queryFn: () => getHomeContent({ city, district }),
    ...OFFLINE_QUERY,
  });
}
