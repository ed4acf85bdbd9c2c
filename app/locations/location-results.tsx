import { View } from 'react-native';

import { FiltersChip } from '@/components/catalog/search-bar';
import { ChipRow } from '@/components/ui/chip';
import { useCurrentAccount } from '@/hooks/use-current-user';

import { LocationList } from './location-list';
import { useLocationFilters } from './use-location-filters';

type LocationResultsProps = {
  query: string;
  /** Starts sorted by the distance from the user's city, if they have one. */
  isNearestFirst: boolean;
};

/** The Locations tab of Search. */
export function LocationResults({ query, isNearestFirst }: LocationResultsProps) {
  const { city } = useCurrentAccount();
  const { filters, search, ...controls } = useLocationFilters(
    isNearestFirst && city ? { sort: 'distance' } : {},
  );
  return (
    <View className="flex-1">
      <ChipRow className="py-1.5">
        <FiltersChip filterCount={controls.filterCount} onOpenFilters={controls.openSheet} />
        {controls.chips}
      </ChipRow>
      <LocationList
        search={{ ...search, query: query.trim() || undefined }}
        dates={filters.dates}
        emptyState={
          controls.filteredEmptyState ?? {
            artwork: 'search',
            title: 'No locations found',
            message: 'Try a kind of place, such as “loft” or “beach”.',
          }
        }
      />
      {controls.sheet}
    </View>
  );
}
