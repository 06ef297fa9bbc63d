import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { queryClient } from './queryClient';

// Android cannot read an AsyncStorage value above 2 MB. A character takes at most 3 bytes.
const MAX_CACHE_LENGTH = 600_000;

/** Query options that keep the query's data readable offline and after a restart. */
export const OFFLINE_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

function isBookingQuery({ queryKey }) {
  return queryKey[0] === 'bookings';
}

/** Serializes what fits into MAX_CACHE_LENGTH: bookings with their vouchers, then the newest queries. */
export function serializeCache(cache) {
  const rankedQueries = [...cache.clientState.queries].sort(
    (first, second) =>
      isBookingQuery(second) - isBookingQuery(first) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of rankedQueries) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeCache,
});

let stopPersisting = null;

/** Restores and keeps saving the cache of `userId`. A cache of another account is discarded. */
export async function openOfflineCache(userId = 'guest') {
  stopPersisting?.();
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: userId,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: OFFLINE_QUERY } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted && state.data !== undefined,
    },
  });
  stopPersisting = unsubscribe;
  // An unreadable cache is deleted by the library and must not prevent the app from starting.
  await Promise.allSettled([restoration]);
}
