import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { FeedPage } from '@/lib/api/generated';
import {
  listFeedInfiniteOptions,
  listFeedInfiniteQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination, keepFirstPage, type Page } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

import { type FeedItem, toFeedPage } from './feed-items';

// A refetch moves the list under the reader, so returning to the app causes one only after this long.
const FEED_STALE_TIME_MS = 60 * 60 * 1000;

type FeedData = InfiniteData<Page<FeedItem>>;

function selectFeedItems(data: InfiniteData<FeedPage>): FeedData {
  return { ...data, pages: data.pages.map(toFeedPage) };
}

export function useFeedQuery(): UseInfiniteQueryResult<FeedData> {
  return useInfiniteQuery({
    ...listFeedInfiniteOptions(),
    ...cursorPagination,
    select: selectFeedItems,
    staleTime: FEED_STALE_TIME_MS,
    meta: { persist: 'always' },
  });
}

/** A refetch reloads every cached page, one after another, so a refresh starts with this. */
export function dropLaterFeedPages(): void {
  queryClient.setQueryData<InfiniteData<FeedPage>>(
    listFeedInfiniteQueryKey(),
    (data) => data && keepFirstPage(data),
  );
}

export async function refreshFeed(): Promise<void> {
  dropLaterFeedPages();
  await invalidateOperations('listFeed');
}
