import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { hasQueryFailed, QueryErrorState } from '@/components/query-error-state';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { PickerField, type PickerOptions } from '@/components/ui/picker-field';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { City } from '@/lib/api/generated';
import { searchCitiesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** Validates a required CityField and yields the city's id. */
export const cityIdSchema = z
  .custom<Pick<City, 'id' | 'name'> | null>()
  .transform((city) => city?.id)
  .pipe(z.number('Choose a city.'));

function CityResults({ searchText, onSelect }: { searchText: string; onSelect: (city: City) => void }) {
  const citiesQuery = useQuery({
    ...searchCitiesOptions({ query: { query: searchText } }),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
  });

  if (searchText === '') return <EmptyState icon="location-outline" title="Type a city's name" />;
  if (hasQueryFailed(citiesQuery)) return <QueryErrorState query={citiesQuery} />;
  if (!citiesQuery.data) return <SkeletonRows count={5} />;
  if (citiesQuery.data.items.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No city found"
        message="Check the spelling, or try a larger city nearby."
      />
    );
  }
  return citiesQuery.data.items.map((city) => (
    <ListRow
      key={city.id}
      icon="location-outline"
      title={city.name}
      subtitle={[city.region, city.countryCode].filter(Boolean).join(', ')}
      hasChevron={false}
      onPress={() => onSelect(city)}
    />
  ));
}

type CitySheetProps = {
  isOpen: boolean;
  title?: string;
  onClose: () => void;
  onSelect: (city: City) => void;
};

/** The sheet of a CityField, for a chip or button that opens it. */
export function CitySheet({ isOpen, title = 'City', onClose, onSelect }: CitySheetProps) {
  const [searchText, setSearchText] = useState('');

  function handleSelect(city: City): void {
    onClose();
    onSelect(city);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onDismissed={() => setSearchText('')}
      isFullHeight
      isScrollable={false}
      className="gap-2"
    >
      <DebouncedSearchField
        label="Search cities"
        placeholder="Search cities"
        query={searchText}
        onQueryChange={setSearchText}
        autoFocus
        className="mx-4"
      />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <CityResults searchText={searchText} onSelect={handleSelect} />
      </ScrollView>
    </Sheet>
  );
}

type CityFieldProps = PickerOptions & {
  value: Pick<City, 'name'> | null | undefined;
  onChange: (city: City) => void;
};

export function CityField({ value, onChange, ...pickerProps }: CityFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        placeholder="Choose a city"
        icon="location-outline"
        {...pickerProps}
        valueText={value?.name}
        onPress={() => setIsOpen(true)}
      />
      <CitySheet
        isOpen={isOpen}
        title={pickerProps.label}
        onClose={() => setIsOpen(false)}
        onSelect={onChange}
      />
    </>
  );
}
