import { queryClient } from './query-client';

/**
 * Call it when the user loses access to content that any query may hold, as after a block. Unused queries are
 * dropped rather than marked stale, so that they cannot show that content offline.
 */
export async function discardCachedContent(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  await queryClient.invalidateQueries();
}
