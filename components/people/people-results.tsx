import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { PaginatedList } from '@/components/paginated-list';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonCards } from '@/components/ui/skeleton';
import type { Person, UserRole } from '@/lib/api/generated';
import { searchPeopleInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { USER_ROLES } from '@/lib/forms/profile-rules';
import { cursorPagination } from '@/lib/query/pagination';

import { PeopleFilterSheet } from './people-filter-sheet';
import {
  buildPeopleQuery,
  EMPTY_PEOPLE_FILTERS,
  listActiveFilters,
  type PeopleFilters,
} from './people-filters';
import { PersonCard } from './person-card';

type PeopleResultsProps = {
  /** Trimmed search text. Empty lists everyone who passes the filters. */
  query: string;
  /** Limits the results to a role and hides that filter. */
  fixedRole?: UserRole;
  initialFilters?: Partial<PeopleFilters>;
  /** Returns controls that replace a card's Follow button. */
  renderActions?: (person: Person) => ReactNode;
};

/** People search: its filter chips and its results. */
export function PeopleResults({ query, fixedRole, initialFilters, renderActions }: PeopleResultsProps) {
  const [filters, setFilters] = useState({ ...EMPTY_PEOPLE_FILTERS, ...initialFilters });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeFilters = listActiveFilters(filters);
  const hasFilters = activeFilters.length > 0;
  const searchQuery = buildPeopleQuery(query, { ...filters, role: fixedRole ?? filters.role });
  const peopleQuery = useInfiniteQuery({
    ...searchPeopleInfiniteOptions({ query: searchQuery }),
    ...cursorPagination,
  });
  const roleShortcuts = fixedRole || filters.role ? [] : USER_ROLES;

  return (
    <>
      <ChipRow className="py-1.5">
        <Chip label="Filters" icon="options-outline" onPress={() => setIsSheetOpen(true)} />
        {activeFilters.map(({ key, label, removal }) => (
          <Chip
            key={key}
            label={label}
            accessibilityLabel={`Remove filter ${label}`}
            trailingIcon="close"
            isSelected
            onPress={() => setFilters({ ...filters, ...removal })}
          />
        ))}
        {roleShortcuts.map((role) => (
          <Chip key={role} label={role} onPress={() => setFilters({ ...filters, role })} />
        ))}
      </ChipRow>
      <PaginatedList
        // A new search starts at the top.
        key={JSON.stringify(searchQuery)}
        query={peopleQuery}
        renderItem={(person) => <PersonCard person={person} actions={renderActions?.(person)} />}
        gutter={16}
        gap={8}
        skeleton={<SkeletonCards count={6} />}
        emptyState={
          <EmptyState
            artwork="search"
            title="No one found"
            message={
              hasFilters ? 'No profile matches all of these filters.' : 'Try a name, a skill or a city.'
            }
            action={
              hasFilters
                ? { label: 'Clear filters', onPress: () => setFilters(EMPTY_PEOPLE_FILTERS) }
                : undefined
            }
          />
        }
      />
      <PeopleFilterSheet
        isOpen={isSheetOpen}
        filters={filters}
        hasRoleFilter={!fixedRole}
        onApply={setFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
