import { useQuery } from '@tanstack/react-query';
import { countQueueItems } from '../../api/moderation';

export function useQueueCounts() {
  return useQuery({ queryKey: ['moderation', 'counts'], queryFn: countQueueItems });
}
