import { type ReactElement, useState } from 'react';

import type { EmptyStateProps } from '@/components/ui/empty-state';
import { useCurrentAccount } from '@/hooks/use-current-user';

import { LocationFilterChips } from './location-filter-chips';
import { type FilterSection, LocationFilterSheet } from './location-filter-sheet';
import { buildLocationSearch, countFilters, type LocationFilters, NO_FILTERS } from './location-filters';
import type { LocationSearch } from './location-queries';

type LocationFilterControls = {
  filters: LocationFilters;
  search: LocationSearch;
  filterCount: number;
  openSheet: () => void;
  sheet: ReactElement;
  chips: ReactElement;
  /** Undefined while nothing is filtered. */
  filteredEmptyState: EmptyStateProps | undefined;
};

/** The chips and filter sheet of a list of locations, and the search that they describe. */
export function useLocationFilters(initialFilters: Partial<LocationFilters>): LocationFilterControls {
  const { city: homeCity } = useCurrentAccount();
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...initialFilters });
  const [sheet, setSheet] = useState<{ isOpen: boolean; section?: FilterSection }>({ isOpen: false });
  const filterCount = countFilters(filters);

  const filteredEmptyState: EmptyStateProps = {
    artwork: 'location',
    title: 'No locations match',
    message: 'Try other dates, a wider area or a higher budget.',
    action: { label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) },
  };

  return {
    filters,
    search: buildLocationSearch(filters, homeCity),
    filterCount,
    openSheet: () => setSheet({ isOpen: true }),
    sheet: (
      <LocationFilterSheet
        isOpen={sheet.isOpen}
        section={sheet.section}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        value={filters}
        onChange={setFilters}
      />
    ),
    chips: (
      <LocationFilterChips
        filters={filters}
        onChange={(changes) => setFilters((oldFilters) => ({ ...oldFilters, ...changes }))}
        onOpenSection={(section) => setSheet({ isOpen: true, section })}
      />
    ),
    filteredEmptyState: filterCount > 0 ? filteredEmptyState : undefined,
  };
}
