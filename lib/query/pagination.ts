import type { InfiniteData } from '@tanstack/react-query';

export type Page<Item> = { items: Item[]; nextCursor?: string | null };

/** Spread after generated infinite options: `useInfiniteQuery({ ...listXInfiniteOptions(), ...cursorPagination })`. */
export const cursorPagination = {
  // The generated query function merges an object into the request, so {} asks for the first page. Its type
  // would demand each operation's path parameters again.
  initialPageParam: {} as never,
  getNextPageParam: (lastPage: Page<unknown>): string | undefined => lastPage.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
