import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from './toast';

// The default is a timer, during which a second tap would still find the submit button enabled.
notifyManager.setScheduler(queueMicrotask);

/**
 * A mutation's `meta` may contain:
 * - `invalidates`: the first elements of the query keys to refetch once it has settled.
 * - `isSilent`: true if its errors need no toast, for example because a form shows them inline.
 */
const mutationCache = new MutationCache({
  onError(error, _variables, _context, { meta }) {
    if (!meta?.isSilent) {
      showErrorToast(error.message);
    }
  },
  onSettled(_data, _error, _variables, _context, { meta }) {
    meta?.invalidates?.forEach(invalidateResource);
  },
});

export const queryClient = new QueryClient({
  mutationCache,
  defaultOptions: {
    queries: {
      retry: (failureCount, error) => failureCount < 1 && !(error.status < 500),
    },
    // A write fails at once while offline. It is never queued.
    mutations: { networkMode: 'always' },
  },
});

/** A first fetch that is in flight can predate a change, and invalidating alone does not restart it. */
export async function refreshQueries(filters) {
  await queryClient.cancelQueries({ ...filters, type: 'active' });
  await queryClient.invalidateQueries(filters);
}

/** Refetches the queries whose key starts with `resource`. */
export function invalidateResource(resource) {
  return refreshQueries({ queryKey: [resource] });
}
