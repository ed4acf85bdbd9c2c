import { View } from 'react-native';
import type { z } from 'zod';

import { ChipSelect } from '@/components/ui/chip';
import { DateRangeField } from '@/components/ui/date-field';
import { MoneyField } from '@/components/ui/money-field';
import { createOptions } from '@/components/ui/option';
import { useCurrency } from '@/hooks/use-config';
import type { DateRange } from '@/lib/format/dates';

import { type CatalogSort, getSearchDateLimits } from './search-filters';
import type { PriceTexts } from './use-filter-draft';

const PRICE_FIELDS = [
  { name: 'minPrice', label: 'Min price' },
  { name: 'maxPrice', label: 'Max price' },
] as const;

const SORT_OPTIONS = createOptions<CatalogSort>({
  relevance: 'Best match',
  newest: 'Newest',
  distance: 'Nearest',
  rating: 'Top rated',
  price_ascending: 'Lowest price',
  price_descending: 'Highest price',
});

type FilterProps<Value> = { value: Value; onChange: (value: Value) => void };

type PriceRangeFilterProps = {
  value: PriceTexts;
  onChange: (changes: Partial<PriceTexts>) => void;
  issues: z.core.$ZodIssue[];
};

export function PriceRangeFilter({ value, onChange, issues }: PriceRangeFilterProps) {
  const currency = useCurrency();
  return (
    <View className="flex-row gap-3">
      {PRICE_FIELDS.map(({ name, label }) => (
        <MoneyField
          key={name}
          label={label}
          placeholder="Any"
          currency={currency}
          value={value[name]}
          onChangeText={(text) => onChange({ [name]: text })}
          error={issues.find(({ path }) => path[0] === name)?.message}
          className="flex-1"
        />
      ))}
    </View>
  );
}

export function DatesFilter(props: FilterProps<DateRange | null>) {
  return (
    <DateRangeField
      label="Dates"
      placeholder="Any dates"
      {...getSearchDateLimits()}
      {...props}
      onClear={() => props.onChange(null)}
    />
  );
}

export function SortFilter(props: FilterProps<CatalogSort>) {
  return <ChipSelect label="Sort by" options={SORT_OPTIONS} {...props} />;
}
