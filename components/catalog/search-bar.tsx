import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { IconButton } from '@/components/ui/icon-button';

const MAX_QUERY_LENGTH = 200;

type FiltersControlProps = { filterCount: number; onOpenFilters: () => void };

/** The search box of a Market pane, with the button that opens its filters. */
export function CatalogSearchBar({
  filterCount,
  onOpenFilters,
  ...fieldProps
}: ComponentProps<typeof DebouncedSearchField> & FiltersControlProps) {
  return (
    <View className="flex-row items-center gap-2 px-4">
      <DebouncedSearchField {...fieldProps} maxLength={MAX_QUERY_LENGTH} className="flex-1" />
      <IconButton
        icon="options-outline"
        accessibilityLabel="Filters"
        badgeCount={filterCount}
        onPress={onOpenFilters}
      />
    </View>
  );
}

/** Opens the filters where the search box belongs to another screen. */
export function FiltersChip({ filterCount, onOpenFilters }: FiltersControlProps) {
  return (
    <Chip
      label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
      icon="options-outline"
      isSelected={filterCount > 0}
      onPress={onOpenFilters}
    />
  );
}
