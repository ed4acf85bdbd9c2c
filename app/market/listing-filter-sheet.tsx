import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { ChipSelect } from '@/components/ui/chip';
import { DateRangeField } from '@/components/ui/date-field';
import { FilterSheet } from '@/components/ui/filter-sheet';
import { MoneyField } from '@/components/ui/money-field';
import { useCurrency } from '@/hooks/use-config';
import type { ListingMode } from '@/lib/api/generated';
import { addDays, getTodayDate } from '@/lib/format/dates';
import { type Currency, formatMoneyInput } from '@/lib/format/money';
import { createOptionalMoneySchema } from '@/lib/forms/money-rules';

import { type ListingFilters, type ListingSort, NO_FILTERS } from './listing-filters';
import { createOptions, MODE_LABELS } from './listing-labels';
import { PlaceFilter } from './place-filter';

const MAX_DAYS_AHEAD = 365;
const PRICE_FIELDS = [
  { name: 'minPriceMinor', label: 'Min price' },
  { name: 'maxPriceMinor', label: 'Max price' },
] as const;

const SORT_OPTIONS = createOptions<ListingSort>({
  relevance: 'Best match',
  newest: 'Newest',
  distance: 'Nearest',
  rating: 'Top rated',
  price_ascending: 'Lowest price',
  price_descending: 'Highest price',
});

type PriceRange<Price> = Record<(typeof PRICE_FIELDS)[number]['name'], Price>;
type FilterDraft = Omit<ListingFilters, keyof PriceRange<string>> & PriceRange<string>;

function createDraft(filters: ListingFilters, currency: Currency): FilterDraft {
  const formatPrice = (priceMinor?: number): string =>
    priceMinor ? formatMoneyInput(priceMinor, currency) : '';
  return {
    ...filters,
    minPriceMinor: formatPrice(filters.minPriceMinor),
    maxPriceMinor: formatPrice(filters.maxPriceMinor),
  };
}

function createPriceRangeSchema(
  currency: Currency,
): z.ZodType<PriceRange<number | undefined>, PriceRange<string>> {
  const priceSchema = createOptionalMoneySchema(currency);
  return z
    .object({ minPriceMinor: priceSchema, maxPriceMinor: priceSchema })
    .refine(({ minPriceMinor = 0, maxPriceMinor = Infinity }) => minPriceMinor <= maxPriceMinor, {
      path: ['maxPriceMinor'],
      message: 'Enter at least the min price.',
    });
}

type ListingFilterSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The modes to choose from. A single mode is no choice, and is not shown. */
  modes: ListingMode[];
  value: ListingFilters;
  onChange: (filters: ListingFilters) => void;
};

export function ListingFilterSheet({ isOpen, onClose, modes, value, onChange }: ListingFilterSheetProps) {
  const currency = useCurrency();
  const [changes, setChanges] = useState<Partial<FilterDraft>>({});
  const [priceIssues, setPriceIssues] = useState<z.core.$ZodIssue[]>([]);
  const draft = { ...createDraft(value, currency), ...changes };
  const today = getTodayDate();

  function updateDraft(newChanges: Partial<FilterDraft>): void {
    setChanges((oldChanges) => ({ ...oldChanges, ...newChanges }));
    setPriceIssues([]);
  }

  function applyDraft(): void {
    const prices = createPriceRangeSchema(currency).safeParse(draft);
    if (!prices.success) return setPriceIssues(prices.error.issues);
    onChange({ ...draft, ...prices.data });
    onClose();
  }

  function discardDraft(): void {
    setChanges({});
    setPriceIssues([]);
  }

  return (
    <FilterSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={discardDraft}
      onReset={() => updateDraft(createDraft(NO_FILTERS, currency))}
      onApply={applyDraft}
    >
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
      <View className="flex-row gap-3">
        {PRICE_FIELDS.map(({ name, label }) => (
          <MoneyField
            key={name}
            label={label}
            placeholder="Any"
            currency={currency}
            value={draft[name]}
            onChangeText={(text) => updateDraft({ [name]: text })}
            error={priceIssues.find(({ path }) => path[0] === name)?.message}
            className="flex-1"
          />
        ))}
      </View>
      <PlaceFilter value={draft} onChange={updateDraft} />
      {draft.mode !== 'sale' && (
        <DateRangeField
          label="Dates"
          placeholder="Any dates"
          minDate={today}
          maxDate={addDays(today, MAX_DAYS_AHEAD)}
          value={draft.dates}
          onChange={(dates) => updateDraft({ dates })}
          onClear={() => updateDraft({ dates: null })}
        />
      )}
      <ChipSelect
        label="Sort by"
        options={SORT_OPTIONS}
        value={draft.sort}
        onChange={(sort) => updateDraft({ sort })}
      />
    </FilterSheet>
  );
}
