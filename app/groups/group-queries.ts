import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Group } from '@/lib/api/generated';
import { getGroupOptions, getGroupQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations, updateCachedEntity } from '@/lib/query/cache-updates';
import { queryClient } from '@/lib/query/query-client';

export function useGroupQuery(groupId: string): UseQueryResult<Group> {
  return useQuery(getGroupOptions({ path: { groupId } }));
}

/** Shows a group that the server returned on its detail screen and in every cached list. */
export function cacheGroup(group: Group): void {
  queryClient.setQueryData(getGroupQueryKey({ path: { groupId: group.id } }), group);
  updateCachedEntity(group.id, group);
}

export function invalidateGroups(): Promise<void> {
  return invalidateOperations('getGroup', 'listGroups', 'listGroupMembers', 'listGroupJoinRequests');
}
