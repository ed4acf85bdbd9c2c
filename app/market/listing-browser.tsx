import { useState } from 'react';
import { View } from 'react-native';

import { CatalogSearchBar } from '@/components/catalog/search-bar';
import { ChipRow } from '@/components/ui/chip';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { ListingGrid } from './listing-grid';
import { CATEGORIES } from './listing-labels';
import { useListingFilters } from './use-listing-filters';

/** The Market tab's pane for gear and services. */
export function ListingBrowser() {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const filters = useListingFilters(['sale', 'rent', 'service'], CATEGORIES);

  const emptyState: EmptyStateProps = query
    ? {
        artwork: 'search',
        title: `Nothing for “${query}”`,
        message: 'Check the spelling, or try fewer words.',
        action: { label: 'Clear search', onPress: () => setQuery('') },
      }
    : {
        artwork: 'market',
        title: 'Nothing listed yet',
        message: 'Be the first to sell, rent out or offer something.',
        action: { label: 'Create a listing', onPress: () => navigation.navigate('ListingEditor') },
      };

  return (
    <View className="flex-1">
      <CatalogSearchBar
        label="Search gear and services"
        placeholder="Cameras, lights, editors…"
        query={query}
        onQueryChange={setQuery}
        filterCount={filters.filterCount}
        onOpenFilters={filters.openSheet}
      />
      <ChipRow className="py-1.5">{filters.categoryChips}</ChipRow>
      <ListingGrid
        search={{ ...filters.search, query: query || undefined }}
        dates={filters.dates}
        emptyState={filters.filteredEmptyState ?? emptyState}
      />
      {filters.sheet}
    </View>
  );
}
