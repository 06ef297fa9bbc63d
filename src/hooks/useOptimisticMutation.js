import { useMutation } from '@tanstack/react-query';
import { invalidateResource, queryClient } from '../services/queryClient';

/**
 * A mutation that at once applies `updateData(data, variables)` to the queries under `queryKey`,
 * and restores them if it fails. Mutations of one key run in order, and the resource is refetched
 * after the last of them.
 */
export function useOptimisticMutation({ queryKey, mutationFn, updateData }) {
  const [resource] = queryKey;
  return useMutation({
    mutationKey: queryKey,
    scope: { id: resource },
    mutationFn,
    async onMutate(variables) {
      await queryClient.cancelQueries({ queryKey });
      const previousEntries = queryClient.getQueriesData({ queryKey });
      queryClient.setQueriesData({ queryKey }, (data) => data && updateData(data, variables));
      return previousEntries;
    },
    onError(_error, _variables, previousEntries) {
      previousEntries.forEach(([key, data]) => queryClient.setQueryData(key, data));
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        invalidateResource(resource);
      }
    },
  });
}
