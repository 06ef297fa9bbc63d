import { useQuery } from '@tanstack/react-query';
import { getChannel, listChannels } from '../../api/channels';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { usePagedQuery } from '../usePagedQuery';

export function useChannels(params) {
  return usePagedQuery({
    queryKey: ['channels', 'list'],
    fetchPage: listChannels,
    params: { ...params, limit: 100 },
    ...OFFLINE_QUERY,
  });
}

export function useChannel(channelId) {
  return useQuery({
    queryKey: ['channels', 'detail', channelId],
    queryFn: () => getChannel(channelId),
  });
}
