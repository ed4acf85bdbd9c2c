import { ErrorState } from '@/components/ui/empty-state';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';

export type QueryStatus = {
  error: unknown;
  isError: boolean;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** A query that waits for a connection is paused, which the user sees as a failure. */
export function hasQueryFailed(query: QueryStatus): boolean {
  return query.isError || query.isPaused;
}

export function QueryErrorState({ query }: { query: QueryStatus }) {
  const isOffline = query.isPaused || hasErrorCode(query.error, 'offline');
  return (
    <ErrorState
      isOffline={isOffline}
      message={isOffline ? 'Check your connection and try again.' : getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}
