import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PaginatedList } from '@/components/paginated-list';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { SkeletonGrid } from '@/components/ui/skeleton';
import type { DateRange } from '@/lib/format/dates';

import { LOCATION_ASPECT_RATIO, LocationCard } from './location-card';
import { type LocationSearch, useLocationsQuery } from './location-queries';

const FLOATING_CONTROL_INSET = 48;

type LocationListProps = {
  search: LocationSearch;
  dates: DateRange | null;
  emptyState: EmptyStateProps;
  /** Floats over the loaded list. It would cover the Retry button of the error state. */
  floatingControl?: ReactNode;
};

export function LocationList({ search, dates, emptyState, floatingControl }: LocationListProps) {
  const locationsQuery = useLocationsQuery(search);
  return (
    <>
      <PaginatedList
        // The key returns the list to its top for a new search.
        key={JSON.stringify(search)}
        query={locationsQuery}
        gutter={16}
        gap={14}
        endInset={floatingControl ? FLOATING_CONTROL_INSET : 0}
        renderItem={(location) => <LocationCard location={location} dates={dates} />}
        skeleton={<SkeletonGrid count={3} columnCount={1} aspectRatio={LOCATION_ASPECT_RATIO} hasCaptions />}
        emptyState={<EmptyState {...emptyState} />}
      />
      {floatingControl && locationsQuery.data ? (
        <View pointerEvents="box-none" className="absolute inset-x-0 bottom-4">
          {floatingControl}
        </View>
      ) : null}
    </>
  );
}
