import { type InfiniteData, replaceEqualDeep } from '@tanstack/react-query';

import { queryClient } from './query-client';

export type Page<Item> = { items: Item[]; nextCursor?: string | null };

/**
 * fetchNextPage appends to the pages as they were when its request began, which would revert the cache edits made
 * during the request. When `newData` extends `cachedData` by its next page, only that page is taken.
 */
function mergePages(cachedData: unknown, newData: unknown): unknown {
  const cachedPages = (cachedData as InfiniteData<Page<unknown>> | undefined)?.pages ?? [];
  const { pages, pageParams } = newData as InfiniteData<Page<unknown>>;
  const nextCursor = cachedPages.at(-1)?.nextCursor;
  const isNextPage =
    nextCursor && pages.length === cachedPages.length + 1 && pageParams.at(-1) === nextCursor;
  return isNextPage
    ? { pages: [...cachedPages, pages.at(-1)], pageParams }
    : replaceEqualDeep(cachedData, newData);
}

/** Spread after generated infinite options: `useInfiniteQuery({ ...listXInfiniteOptions(), ...cursorPagination })`. */
export const cursorPagination = {
  // The generated query function merges an object into the request, so {} asks for the first page. Its type
  // would demand each operation's path parameters again.
  initialPageParam: {} as never,
  // The generated options' `select` type has an unresolved generic that would become the type of `data`.
  select: undefined,
  getNextPageParam: (lastPage: Page<unknown>): string | undefined => lastPage.nextCursor ?? undefined,
  structuralSharing: mergePages,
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
