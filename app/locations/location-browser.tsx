import { useState } from 'react';
import { View } from 'react-native';

import { CatalogSearchBar } from '@/components/catalog/search-bar';
import { ChipRow } from '@/components/ui/chip';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { DateRange } from '@/lib/format/dates';

import { buildMapSearch } from './location-filters';
import { LocationList } from './location-list';
import { LocationMap } from './map/location-map';
import { isMapAvailable } from './map/map-frame';
import { useLocationFilters } from './use-location-filters';
import { ViewSwitch } from './view-switch';

type LocationBrowserProps = { initialText?: string; initialDates?: DateRange | null };

/** The scene search, its filters, and the results as a list or a map. */
export function LocationBrowser({ initialText = '', initialDates }: LocationBrowserProps) {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState(initialText);
  const [isMapShown, setIsMapShown] = useState(false);
  const { filters, search, ...controls } = useLocationFilters({ dates: initialDates ?? null });

  const emptyState: EmptyStateProps = query
    ? {
        artwork: 'search',
        title: `Nothing suits “${query}”`,
        message: 'Name the kind of place, as in “INT. WAREHOUSE - NIGHT” or “sunlit kitchen”.',
        action: { label: 'Clear search', onPress: () => setQuery('') },
      }
    : {
        artwork: 'location',
        title: 'No locations yet',
        message: 'Be the first to host a shoot.',
        action: { label: 'List your space', onPress: () => navigation.navigate('LocationEditor') },
      };

  return (
    <View className="flex-1">
      <CatalogSearchBar
        label="Describe the scene"
        placeholder="Describe the scene…"
        query={query}
        onQueryChange={setQuery}
        filterCount={controls.filterCount}
        onOpenFilters={controls.openSheet}
      />
      <ChipRow className="py-1.5">{controls.chips}</ChipRow>
      {isMapShown ? (
        <LocationMap
          // The key centres the map on a newly chosen place.
          key={JSON.stringify(filters.origin)}
          search={{ ...buildMapSearch(filters), query: query || undefined }}
          dates={filters.dates}
          origin={filters.origin}
          onShowList={() => setIsMapShown(false)}
        />
      ) : (
        <LocationList
          search={{ ...search, query: query || undefined }}
          dates={filters.dates}
          emptyState={controls.filteredEmptyState ?? emptyState}
          floatingControl={
            isMapAvailable() && <ViewSwitch label="Map" icon="map" onPress={() => setIsMapShown(true)} />
          }
        />
      )}
      {controls.sheet}
    </View>
  );
}
