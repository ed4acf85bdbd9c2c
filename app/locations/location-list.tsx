import { PaginatedList } from '@/components/paginated-list';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { SkeletonGrid } from '@/components/ui/skeleton';
import type { DateRange } from '@/lib/format/dates';

import { LOCATION_ASPECT_RATIO, LocationCard } from './location-card';
import { type LocationSearch, useLocationsQuery } from './location-queries';

type LocationListProps = {
  search: LocationSearch;
  dates: DateRange | null;
  emptyState: EmptyStateProps;
  /** Space after the last card for a floating control. */
  endInset?: number;
};

export function LocationList({ search, dates, emptyState, endInset }: LocationListProps) {
  const locationsQuery = useLocationsQuery(search);
  return (
    <PaginatedList
      // The key returns the list to its top for a new search.
      key={JSON.stringify(search)}
      query={locationsQuery}
      gutter={16}
      gap={14}
      endInset={endInset}
      renderItem={(location) => <LocationCard location={location} dates={dates} />}
      skeleton={<SkeletonGrid count={3} columnCount={1} aspectRatio={LOCATION_ASPECT_RATIO} hasCaptions />}
      emptyState={<EmptyState {...emptyState} />}
    />
  );
}
