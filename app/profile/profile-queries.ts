import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PaginatedQuery } from '@/components/paginated-list';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Post, Profile } from '@/lib/api/generated';
import {
  getProfileOptions,
  listUserPostsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';

/** Only the user's own profile is kept for offline use. */
function usePersistenceMeta(userId: string): { persist?: true } {
  return useCurrentUser().id === userId ? { persist: true } : {};
}

export function useProfileQuery(userId: string): UseQueryResult<Profile> {
  return useQuery({ ...getProfileOptions({ path: { userId } }), meta: usePersistenceMeta(userId) });
}

export function useUserPostsQuery(userId: string, filter?: 'portfolio' | 'videos'): PaginatedQuery<Post> {
  return useInfiniteQuery({
    ...listUserPostsInfiniteOptions({ path: { userId }, query: { filter } }),
    ...cursorPagination,
    meta: usePersistenceMeta(userId),
  });
}

export function invalidateProfiles(): Promise<void> {
  return invalidateOperations('getProfile', 'getProfileByHandle');
}

export async function invalidateConnections(): Promise<void> {
  void invalidateOperations('listFeed');
  await Promise.all([
    invalidateProfiles(),
    invalidateOperations('listConnections', 'listConnectionRequests'),
  ]);
}
