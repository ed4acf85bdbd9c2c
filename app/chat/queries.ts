import { type InfiniteData, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-toast';
import type { PaginatedQuery } from '@/components/paginated-list';
import { showToast } from '@/components/ui/toast';
import type { Message, Thread, ThreadSummary } from '@/lib/api/generated';
import {
  listMessagesInfiniteOptions,
  listThreadsInfiniteOptions,
  updateThreadMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { refetchThreadList } from '@/lib/chat/connection';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination, flattenPages, type Page } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

export function useThreadsQuery({ query = '', isArchived = false } = {}): PaginatedQuery<ThreadSummary> {
  return useInfiniteQuery({
    ...listThreadsInfiniteOptions({ query: { query: query || undefined, isArchived } }),
    ...cursorPagination,
    meta: { persist: query ? undefined : true },
  });
}

/** Builds a thread from a cached thread list, so that the user can write in it offline before ever opening it. */
export function findListedThread(userId: string): Thread | undefined {
  const summary = queryClient
    .getQueriesData<InfiniteData<Page<ThreadSummary>>>({ queryKey: [{ _id: 'listThreads' }] })
    .flatMap(([, data]) => flattenPages(data))
    .find(({ user }) => user.id === userId);
  if (!summary) return undefined;
  return {
    user: summary.user,
    isArchived: summary.isArchived,
    readSequence: 0,
    otherReadSequence: 0,
    otherReadAt: null,
  };
}

export function useMessagesQuery(userId: string): PaginatedQuery<Message> {
  return useInfiniteQuery({
    ...listMessagesInfiniteOptions({ path: { userId } }),
    ...cursorPagination,
    // No event reports that a message was removed or that a shared card stopped being visible.
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useSetThreadArchived(): (userId: string, isArchived: boolean) => void {
  const { mutate } = useMutation({
    ...updateThreadMutation(),
    onSuccess({ isArchived }) {
      showToast(isArchived ? 'Conversation archived.' : 'Conversation moved to your inbox.');
      return Promise.all([refetchThreadList(), invalidateOperations('getThread')]);
    },
    onError: showErrorToast,
  });
  return (userId, isArchived) => mutate({ path: { userId }, body: { isArchived } });
}
