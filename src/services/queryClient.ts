import { QueryClient, type QueryState } from '@tanstack/react-query';
import { ApiRequestError, hasErrorCode } from './apiResult';

/** The key of every query that calls the API starts with this. */
export const API_QUERY_KEY = ['api'];

export const STALE_TIME_MS = 5 * 60 * 1000;
const MAX_RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 1000;
/** A query shows as loading while it retries, so a longer Retry-After fails it and delays the next poll instead. */
const MAX_RETRY_DELAY_MS = 10_000;
const MIN_POLL_INTERVAL_MS = 30_000;

function getRetryAfterMs(error: Error | null): number {
  return (error instanceof ApiRequestError && error.failure.kind === 'refused' && error.failure.retryAfterMs) || 0;
}

function isRetryable(error: Error): boolean {
  const isServerError = error instanceof ApiRequestError && hasErrorCode(error.failure, 'unavailable', 'internal');
  return isServerError && getRetryAfterMs(error) <= MAX_RETRY_DELAY_MS;
}

interface QueryWithError {
  state: Pick<QueryState, 'status' | 'error' | 'errorUpdatedAt'>;
}

/** False until the Retry-After of the query's error has elapsed. react-query sets `errorUpdatedAt` from `Date.now`. */
export function canAutoRefetch({ state }: QueryWithError): boolean {
  const retryAfterMs = getRetryAfterMs(state.error);
  return retryAfterMs === 0 || Date.now() >= state.errorUpdatedAt + retryAfterMs;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        // Offline, a query must fail and not pause, so that screens can say so.
        networkMode: 'always',
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryable(error),
        retryDelay: (failureCount, error) => Math.max(FIRST_RETRY_DELAY_MS * 2 ** failureCount, getRetryAfterMs(error)),
        // A screen mounts many observers of one query. Only the store's, with `AUTO_REFETCH_OPTIONS`, refetches it.
        refetchOnMount: false,
        retryOnMount: false,
        refetchOnWindowFocus: false,
      },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
}

export const AUTO_REFETCH_OPTIONS = {
  refetchOnMount: true,
  refetchOnWindowFocus: canAutoRefetch,
  refetchOnReconnect: (query: QueryWithError) => canAutoRefetch(query) && ('always' as const),
  // No event reports that the server is back, or that a Wi-Fi network has gained internet access.
  refetchInterval: ({ state }: QueryWithError) =>
    state.status === 'error' && Math.max(MIN_POLL_INTERVAL_MS, getRetryAfterMs(state.error)),
} as const;
