import { QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '@/services/logging';

/**
 * All data is local and changes only through mutations, so nothing is retried or refetched.
 * An unmounted query is dropped at once: it would otherwise show a stale result on its next mount.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query ${String(query.queryKey[0])}`, error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}
