import { queryClient } from './queryClient';

/**
 * Finds an item in the loaded pages of `resource`. As a detail query's `initialData`, it shows the
 * item at once, also offline.
 */
export function findListedItem(resource, itemId) {
  return queryClient
    .getQueriesData({ queryKey: [resource] })
    .flatMap(([_queryKey, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === itemId);
}
