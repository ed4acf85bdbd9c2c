import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PaginatedQuery } from '@/components/paginated-list';
import type { Application, CastingCall, ListCastingCallsData } from '@/lib/api/generated';
import {
  getApplicationQueryKey,
  getCastingCallOptions,
  getCastingCallQueryKey,
  listCastingCallsInfiniteOptions,
  listOwnCastingCallsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations, updateCachedEntity } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

export type CastingCallSearch = NonNullable<ListCastingCallsData['query']>;

/** `{ fitsMe: true }` lists the calls that fit the signed-in user. */
export function useCastingCallsQuery(search: CastingCallSearch): PaginatedQuery<CastingCall> {
  const isUnfiltered = Object.values(search).every((value) => value === undefined);
  return useInfiniteQuery({
    ...listCastingCallsInfiniteOptions({ query: search }),
    ...cursorPagination,
    meta: { persist: isUnfiltered || undefined },
  });
}

export function useOwnCastingCallsQuery(): PaginatedQuery<CastingCall> {
  return useInfiniteQuery({
    ...listOwnCastingCallsInfiniteOptions({ query: { limit: 50 } }),
    ...cursorPagination,
    meta: { persist: true },
  });
}

export function useCastingCallQuery(castingCallId: string): UseQueryResult<CastingCall> {
  return useQuery({ ...getCastingCallOptions({ path: { castingCallId } }), staleTime: 0 });
}

/** Lets the detail screen paint at once from a list's copy. */
export function cacheCallDetail(call: CastingCall): void {
  queryClient.setQueryData(getCastingCallQueryKey({ path: { castingCallId: call.id } }), call);
}

export function cacheApplicationDetail(application: Application): void {
  queryClient.setQueryData(getApplicationQueryKey({ path: { applicationId: application.id } }), application);
}

function invalidateCallLists(): Promise<void> {
  return invalidateOperations('listCastingCalls', 'listOwnCastingCalls');
}

export function cacheSavedCall(call: CastingCall): void {
  cacheCallDetail(call);
  void invalidateCallLists();
}

export function cacheSavedApplication(application: Application): void {
  cacheApplicationDetail(application);
  updateCachedEntity<CastingCall>(application.castingCall.id, application.castingCall);
  void invalidateOperations('listOwnApplications');
}
