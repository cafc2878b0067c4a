import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '@/services/logging';

// The default, a zero timeout, delays every result by a frame.
notifyManager.setScheduler(queueMicrotask);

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
