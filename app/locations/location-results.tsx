import { View } from 'react-native';

import { FiltersChip } from '@/components/catalog/search-bar';
import { ChipRow } from '@/components/ui/chip';

import { LocationList } from './location-list';
import { useLocationFilters } from './use-location-filters';

/** The Locations tab of Search. */
export function LocationResults({ query }: { query: string }) {
  const { filters, search, ...controls } = useLocationFilters();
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
