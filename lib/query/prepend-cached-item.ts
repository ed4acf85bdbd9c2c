import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { flattenPages, type Page } from './pagination';
import { queryClient } from './query-client';

/** Puts `item` first in a cached newest-first list. A list that has not loaded, or has the item, is unchanged. */
export function prependCachedItem<Item extends { id: string }>(queryKey: QueryKey, item: Item): void {
  queryClient.setQueryData<InfiniteData<Page<Item>>>(queryKey, (data) => {
    if (!data || flattenPages(data).some(({ id }) => id === item.id)) return undefined;
    const pages = data.pages.map((page, index) =>
      index === 0 ? { ...page, items: [item, ...page.items] } : page,
    );
    return { ...data, pages };
  });
}
