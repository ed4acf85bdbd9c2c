import { type ReactElement, useState } from 'react';

import type { EmptyStateProps } from '@/components/ui/empty-state';
import { Chip } from '@/components/ui/chip';
import { useCurrentAccount } from '@/hooks/use-current-user';
import type { ListingCategory, ListingMode } from '@/lib/api/generated';
import type { DateRange } from '@/lib/format/dates';

import { ListingFilterSheet } from './listing-filter-sheet';
import { buildListingSearch, countFilters, NO_FILTERS } from './listing-filters';
import { CATEGORY_LABELS } from './listing-labels';
import type { ListingSearch } from './listing-queries';

type ListingFilterControls = {
  search: ListingSearch;
  dates: DateRange | null;
  /** Counts the filters of the sheet. */
  filterCount: number;
  openSheet: () => void;
  sheet: ReactElement;
  categoryChips: ReactElement[];
  /** Undefined while nothing is filtered. */
  filteredEmptyState: EmptyStateProps | undefined;
};

/** The category chips and filter sheet of a list of listings, and the search that they describe. */
export function useListingFilters(
  modes: ListingMode[],
  categories: ListingCategory[],
): ListingFilterControls {
  const { city: homeCity } = useCurrentAccount();
  const [category, setCategory] = useState<ListingCategory>();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countFilters(filters);

  function clearFilters(): void {
    setCategory(undefined);
    setFilters(NO_FILTERS);
  }

  const filteredEmptyState: EmptyStateProps = {
    artwork: 'search',
    title: 'No listings match',
    message: 'Try a wider area, other dates or another category.',
    action: { label: 'Clear filters', onPress: clearFilters },
  };

  return {
    search: { ...buildListingSearch(filters, homeCity), category },
    dates: filters.dates,
    filterCount,
    openSheet: () => setIsSheetOpen(true),
    sheet: (
      <ListingFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        modes={modes}
        value={filters}
        onChange={setFilters}
      />
    ),
    categoryChips: [undefined, ...categories].map((option) => (
      <Chip
        key={option ?? 'all'}
        role="radio"
        label={option ? CATEGORY_LABELS[option] : 'All'}
        isSelected={option === category}
        onPress={() => setCategory(option)}
      />
    )),
    filteredEmptyState: filterCount > 0 || category ? filteredEmptyState : undefined,
  };
}
