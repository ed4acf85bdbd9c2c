import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { OwnerControls } from '@/components/catalog/use-owner-actions';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ListingSummary, ListListingsData } from '@/lib/api/generated';
import { listListingsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination, type Page } from '@/lib/query/pagination';

export type ListingSearch = NonNullable<ListListingsData['query']>;

export function useListingsQuery(
  search: ListingSearch,
): UseInfiniteQueryResult<InfiniteData<Page<ListingSummary>>, unknown> {
  const isUnfiltered = Object.values(search).every((value) => value === undefined);
  return useInfiniteQuery({
    ...listListingsInfiniteOptions({ query: search }),
    ...cursorPagination,
    meta: { persist: isUnfiltered || undefined },
  });
}

export function invalidateListings(): Promise<void> {
  return invalidateOperations('listListings', 'listOwnListings', 'listPendingListings', 'getListing');
}

export function useListingControls(listingId: string): OwnerControls {
  const navigation = useAppNavigation();
  return { onEdit: () => navigation.navigate('ListingEditor', { listingId }), onChanged: invalidateListings };
}
