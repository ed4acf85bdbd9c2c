import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { PaginatedList } from '@/components/paginated-list';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { UserSummary } from '@/lib/api/generated';
import { searchPeopleInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { useThreadsQuery } from './queries';

type RecipientListProps = { renderUser: (user: UserSummary) => ReactElement };

function ListTitle({ title }: { title: string }) {
  return (
    <Text variant="overline" tone="muted" role="heading" className="px-4 pb-1 pt-2">
      {title}
    </Text>
  );
}

function PeopleList({ query, renderUser }: RecipientListProps & { query?: string }) {
  const currentUser = useCurrentUser();
  const peopleQuery = useInfiniteQuery({
    ...searchPeopleInfiniteOptions({ query: { query } }),
    ...cursorPagination,
  });
  return (
    <PaginatedList
      query={peopleQuery}
      header={<ListTitle title="People" />}
      renderItem={(user) => (user.id === currentUser.id ? null : renderUser(user))}
      skeleton={<SkeletonRows />}
      emptyState={<EmptyState artwork="search" title="No one found" message="Try another name or handle." />}
    />
  );
}

function RecentList({ renderUser }: RecipientListProps) {
  const threadsQuery = useThreadsQuery();
  if (threadsQuery.data?.pages[0]?.items.length === 0) return <PeopleList renderUser={renderUser} />;
  return (
    <PaginatedList
      query={threadsQuery}
      header={<ListTitle title="Recent" />}
      getKey={(thread) => thread.user.id}
      renderItem={(thread) => renderUser(thread.user)}
      skeleton={<SkeletonRows />}
      emptyState={null}
    />
  );
}

/** Lists the people of recent threads, and everyone who matches once the user searches. */
export function RecipientPicker({ renderUser }: RecipientListProps) {
  const [query, setQuery] = useState('');
  return (
    <>
      <DebouncedSearchField
        label="Search people"
        query={query}
        onQueryChange={setQuery}
        className="mx-4 mb-2"
      />
      {query ? <PeopleList query={query} renderUser={renderUser} /> : <RecentList renderUser={renderUser} />}
    </>
  );
}
