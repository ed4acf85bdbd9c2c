import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the query (a list's first page) for offline use. `'always'` is the last to be evicted. */
      persist?: true | 'always';
    };
  }
}

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isServerError = error instanceof ApiError && error.status !== null && error.status >= 500;
  return isServerError && failureCount < MAX_RETRY_COUNT;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // A query that is garbage-collected also leaves the stored cache, so gcTime matches its age limit.
    queries: { staleTime: 30_000, gcTime: CACHE_MAX_AGE_MS, retry: shouldRetryQuery },
    // The default mode would hold a mutation while offline and send it later, unprompted. With 'always' it
    // reaches the HTTP client, which rejects it at once.
    mutations: { networkMode: 'always' },
  },
});
