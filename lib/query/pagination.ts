import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from './query-client';

export type Page<Item> = { items: Item[]; nextCursor?: string | null };

/** Spread after generated infinite options: `useInfiniteQuery({ ...listXInfiniteOptions(), ...cursorPagination })`. */
export const cursorPagination = {
  // The generated query function merges an object into the request, so {} asks for the first page. Its type
  // would demand each operation's path parameters again.
  initialPageParam: {} as never,
  // The generated options' `select` type has an unresolved generic that would become the type of `data`.
  select: undefined,
  getNextPageParam: (lastPage: Page<unknown>): string | undefined => lastPage.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function keepFirstPage<Data>({ pages, pageParams }: InfiniteData<Data>): InfiniteData<Data> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Trims the cached list whose data is `data`, because a refetch reloads every cached page, one after another. */
export function dropLaterPages(data: InfiniteData<unknown>): void {
  queryClient.setQueriesData({ predicate: (query) => query.state.data === data }, keepFirstPage(data));
}
