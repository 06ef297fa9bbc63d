import { hashKey, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

function selectItems(data) {
  return data.pages.flatMap((page) => page.items);
}

/**
 * Queries a `{ items, nextCursor }` list. `data` holds the items of all loaded pages, and keeps
 * the previous items while changed `params` load. `listKey` changes with the key and `params`.
 * @param {{ queryKey: unknown[], fetchPage: Function, params?: object }} options `params` is
 *   appended to the key and passed to `fetchPage` with the cursor.
 */
export function usePagedQuery({ queryKey, fetchPage, params = {}, ...options }) {
  const query = useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    ...options,
  });
  return { ...query, listKey: hashKey([...queryKey, params]) };
}
