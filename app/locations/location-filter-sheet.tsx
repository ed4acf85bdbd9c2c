import { Fragment, type ReactElement } from 'react';

import { DatesFilter, PriceRangeFilter, SortFilter } from '@/components/catalog/filter-fields';
import { PlaceFilter } from '@/components/catalog/place-filter';
import { useFilterDraft } from '@/components/catalog/use-filter-draft';
import { ChipMultiSelect, ChipSelect } from '@/components/ui/chip';
import { FilterSheet } from '@/components/ui/filter-sheet';

import { type LocationFilters, NO_FILTERS } from './location-filters';
import { AMENITY_OPTIONS, STYLE_OPTIONS } from './location-labels';

const CREW_OPTIONS = [5, 10, 15, 25, 50, 100].map((value) => ({ value, label: `${value}+` }));

/** The filters that a chip opens alone, with the values that Reset then restores. */
const SECTIONS = {
  budget: { title: 'Budget per day', emptyValues: { minPriceMinor: undefined, maxPriceMinor: undefined } },
  style: { title: 'Style', emptyValues: { styles: [] } },
  crew: { title: 'Crew size', emptyValues: { crewSize: undefined } },
  amenities: { title: 'Amenities', emptyValues: { amenities: [] } },
} satisfies Record<string, { title: string; emptyValues: Partial<LocationFilters> }>;

export type FilterSection = keyof typeof SECTIONS;

type LocationFilterSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Without it the sheet shows every filter. */
  section: FilterSection | undefined;
  value: LocationFilters;
  onChange: (filters: LocationFilters) => void;
};

export function LocationFilterSheet({ isOpen, section, ...draftOptions }: LocationFilterSheetProps) {
  const emptyValue = section ? { ...draftOptions.value, ...SECTIONS[section].emptyValues } : NO_FILTERS;
  const { draft, updateDraft, priceIssues, sheetProps } = useFilterDraft<LocationFilters>({
    ...draftOptions,
    emptyValue,
  });
  const isLabelHidden = section !== undefined;

  const fields: Record<FilterSection, ReactElement> = {
    budget: <PriceRangeFilter value={draft} onChange={updateDraft} issues={priceIssues} />,
    style: (
      <ChipMultiSelect
        label="Style"
        isLabelHidden={isLabelHidden}
        options={STYLE_OPTIONS}
        value={draft.styles}
        onChange={(styles) => updateDraft({ styles })}
      />
    ),
    crew: (
      <ChipSelect
        label="Crew size"
        isLabelHidden={isLabelHidden}
        options={CREW_OPTIONS}
        value={draft.crewSize}
        onChange={(crewSize) => updateDraft({ crewSize })}
        onClear={() => updateDraft({ crewSize: undefined })}
      />
    ),
    amenities: (
      <ChipMultiSelect
        label="Amenities"
        isLabelHidden={isLabelHidden}
        options={AMENITY_OPTIONS}
        value={draft.amenities}
        onChange={(amenities) => updateDraft({ amenities })}
      />
    ),
  };

  return (
    <FilterSheet isOpen={isOpen} title={section && SECTIONS[section].title} {...sheetProps}>
      {section ? (
        fields[section]
      ) : (
        <>
          <PlaceFilter value={draft} onChange={updateDraft} />
          <DatesFilter value={draft.dates} onChange={(dates) => updateDraft({ dates })} />
          {Object.entries(fields).map(([name, field]) => (
            <Fragment key={name}>{field}</Fragment>
          ))}
          <SortFilter value={draft.sort} onChange={(sort) => updateDraft({ sort })} />
        </>
      )}
    </FilterSheet>
  );
}
