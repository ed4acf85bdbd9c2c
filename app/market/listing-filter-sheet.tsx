import { DatesFilter, PriceRangeFilter, SortFilter } from '@/components/catalog/filter-fields';
import { PlaceFilter } from '@/components/catalog/place-filter';
import { useFilterDraft } from '@/components/catalog/use-filter-draft';
import { ChipSelect } from '@/components/ui/chip';
import { FilterSheet } from '@/components/ui/filter-sheet';
import type { ListingMode } from '@/lib/api/generated';

import { type ListingFilters, NO_FILTERS } from './listing-filters';
import { MODE_LABELS } from './listing-labels';

type ListingFilterSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The modes to choose from. A single mode is no choice, and is not shown. */
  modes: ListingMode[];
  value: ListingFilters;
  onChange: (filters: ListingFilters) => void;
};

export function ListingFilterSheet({ isOpen, modes, ...draftOptions }: ListingFilterSheetProps) {
  const { draft, updateDraft, priceIssues, sheetProps } = useFilterDraft({
    ...draftOptions,
    emptyValue: NO_FILTERS,
  });
  return (
    <FilterSheet isOpen={isOpen} {...sheetProps}>
      {modes.length > 1 && (
        <ChipSelect
          label="Type"
          options={modes.map((mode) => ({ value: mode, label: MODE_LABELS[mode] }))}
          value={draft.mode}
          // Nothing for sale has a calendar, so dates would leave no results.
          onChange={(mode) => updateDraft(mode === 'sale' ? { mode, dates: null } : { mode })}
          onClear={() => updateDraft({ mode: null })}
        />
      )}
      <PriceRangeFilter value={draft} onChange={updateDraft} issues={priceIssues} />
      <PlaceFilter value={draft} onChange={updateDraft} />
      {draft.mode !== 'sale' && (
        <DatesFilter value={draft.dates} onChange={(dates) => updateDraft({ dates })} />
      )}
      <SortFilter value={draft.sort} onChange={(sort) => updateDraft({ sort })} />
    </FilterSheet>
  );
}
