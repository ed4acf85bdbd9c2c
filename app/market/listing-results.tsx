import { View } from 'react-native';

import { FiltersChip } from '@/components/catalog/search-bar';
import { ChipRow } from '@/components/ui/chip';
import type { ListingMode } from '@/lib/api/generated';

import { ListingGrid } from './listing-grid';
import { GEAR_CATEGORIES } from './listing-labels';
import { useListingFilters } from './use-listing-filters';

const MODES_BY_KIND = { gear: ['sale', 'rent'], services: ['service'] } satisfies Record<
  string,
  ListingMode[]
>;

type ListingResultsProps = { kind: keyof typeof MODES_BY_KIND; query: string };

/** The Gear or Services tab of Search. */
export function ListingResults(props: ListingResultsProps) {
  // The key keeps one kind's filters from applying to the other.
  return <FilteredResults key={props.kind} {...props} />;
}

function FilteredResults({ kind, query }: ListingResultsProps) {
  const modes = MODES_BY_KIND[kind];
  const { search, filterCount, ...filters } = useListingFilters(modes, GEAR_CATEGORIES);
  return (
    <View className="flex-1">
      <ChipRow className="py-1.5">
        <FiltersChip filterCount={filterCount} onOpenFilters={filters.openSheet} />
        {kind === 'gear' && filters.categoryChips}
      </ChipRow>
      <ListingGrid
        search={{ ...search, modes: search.modes ?? modes, query: query.trim() || undefined }}
        dates={filters.dates}
        emptyState={
          filters.filteredEmptyState ?? {
            artwork: 'search',
            title: `No ${kind} found`,
            message: 'Check the spelling, or try fewer words.',
          }
        }
      />
      {filters.sheet}
    </View>
  );
}
