import type { ReactNode } from 'react';

import { PaginatedList, type PaginatedQuery } from '@/components/paginated-list';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { Person } from '@/lib/api/generated';

import { PersonRow } from './person-row';

type PersonListProps = {
  query: PaginatedQuery<Person>;
  emptyState: ReactNode;
  /** Returns the controls that replace a row's Follow button, or undefined to keep it. */
  renderTrailing?: (person: Person) => ReactNode;
};

export function PersonList({ renderTrailing, ...listProps }: PersonListProps) {
  return (
    <PaginatedList
      renderItem={(person) => <PersonRow person={person} trailing={renderTrailing?.(person)} />}
      skeleton={<SkeletonRows />}
      {...listProps}
    />
  );
}
