import type { ReactNode } from 'react';

import { PaginatedList } from '@/components/paginated-list';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { SkeletonGrid } from '@/components/ui/skeleton';
import type { DateRange } from '@/lib/format/dates';

import { CARD_ASPECT_RATIO, ListingCard } from './listing-card';
import { type ListingSearch, useListingsQuery } from './listing-queries';

type ListingGridProps = {
  search: ListingSearch;
  dates?: DateRange | null;
  emptyState: EmptyStateProps;
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

export function ListingGrid({ search, dates, emptyState, ...listProps }: ListingGridProps) {
  const listingsQuery = useListingsQuery(search);
  return (
    <PaginatedList
      // The key returns the list to its top for a new search.
      key={JSON.stringify(search)}
      query={listingsQuery}
      columnCount={2}
      gutter={16}
      gap={12}
      renderItem={(listing) => <ListingCard listing={listing} dates={dates} />}
      skeleton={<SkeletonGrid columnCount={2} aspectRatio={CARD_ASPECT_RATIO} hasCaptions />}
      emptyState={<EmptyState {...emptyState} />}
      {...listProps}
    />
  );
}
