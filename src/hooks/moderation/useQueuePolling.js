import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { queryClient } from '../../services/queryClient';
import { useIsAppActive } from '../useIsAppActive';

export const POLL_INTERVAL_MS = 5000;

/** A query with no data is skipped, since each attempt would replace its error with a skeleton. */
function refetchQueues() {
  queryClient.refetchQueries(
    {
      queryKey: ['moderation'],
      type: 'active',
      predicate: ({ state }) => state.data !== undefined,
    },
    { cancelRefetch: false },
  );
}

/**
 * Refetches the mounted `moderation` queries while the screen is focused and the app is active,
 * so that new items and other moderators' decisions appear.
 */
export function useQueuePolling() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    const timer = isFocused && isAppActive ? setInterval(refetchQueues, POLL_INTERVAL_MS) : null;
    return () => clearInterval(timer);
  }, [isFocused, isAppActive]);
}
