import { useState } from 'react';

import { PaginatedList } from '@/components/paginated-list';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';

import { CastingCallCard } from './casting-call-card';
import { type CastingFilters, CastingFilterSheet } from './casting-filter-sheet';
import { useCastingCallsQuery } from './casting-queries';

type CastingCallResultsProps = { query: string; initialFilters?: CastingFilters };

/** The open casting calls with their filter chips. An empty `query` lists all of them. */
export function CastingCallResults({ query, initialFilters = {} }: CastingCallResultsProps) {
  const navigation = useAppNavigation();
  const { city: homeCity } = useCurrentAccount();
  const [filters, setFilters] = useState(initialFilters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { city, ...searchFilters } = filters;
  const search = { ...searchFilters, cityId: city?.id, query: query.trim() || undefined };
  const callsQuery = useCastingCallsQuery(search);
  const chipCity = city ?? homeCity;
  const sheetFilterCount = (filters.skills?.length ?? 0) + (filters.productionType ? 1 : 0);

  function getToggleProps(name: 'fitsMe' | 'isPaid' | 'isClosingSoon'): {
    isSelected: boolean;
    onPress: () => void;
  } {
    return {
      isSelected: filters[name] === true,
      onPress: () => setFilters({ ...filters, [name]: filters[name] ? undefined : true }),
    };
  }

  function getEmptyState(): EmptyStateProps {
    const filterCount = Object.values(filters).filter(Boolean).length;
    if (filters.fitsMe && filterCount === 1 && !search.query) {
      return {
        title: 'Nothing fits you yet',
        message: 'Calls near you are matched by your playing age and skills.',
        action: { label: 'Edit profile', onPress: () => navigation.navigate('EditProfile') },
      };
    }
    if (filterCount > 0) {
      return {
        title: 'No auditions found',
        message: 'No open call matches all of these filters.',
        action: { label: 'Clear filters', onPress: () => setFilters({}) },
      };
    }
    if (search.query) return { title: 'No auditions found', message: 'Try a role, a skill or a city.' };
    return {
      title: 'No open auditions',
      message: "You'll be notified when a call fits you.",
      action: { label: 'Post a casting call', onPress: () => navigation.navigate('CastingEditor') },
    };
  }

  return (
    <>
      <ChipRow className="py-1.5">
        <Chip
          label={sheetFilterCount > 0 ? `Filters · ${sheetFilterCount}` : 'Filters'}
          icon="options-outline"
          isSelected={sheetFilterCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip label="Fits me" {...getToggleProps('fitsMe')} />
        <Chip label="Paid" {...getToggleProps('isPaid')} />
        {chipCity && (
          <Chip
            label={chipCity.name}
            isSelected={city !== undefined}
            onPress={() => setFilters({ ...filters, city: city ? undefined : chipCity })}
          />
        )}
        <Chip label="Closing soon" {...getToggleProps('isClosingSoon')} />
      </ChipRow>
      <PaginatedList
        // A new search starts at the top.
        key={JSON.stringify(search)}
        query={callsQuery}
        renderItem={(call) => <CastingCallCard call={call} />}
        gutter={16}
        gap={12}
        skeleton={<SkeletonCards />}
        emptyState={<EmptyState artwork="casting" {...getEmptyState()} />}
      />
      <CastingFilterSheet
        isOpen={isSheetOpen}
        filters={filters}
        onApply={setFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
