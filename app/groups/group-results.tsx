import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PaginatedList } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { listGroupsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { GroupCard, GroupCardsSkeleton } from './group-card';

export type GroupScope = 'joined' | 'discover';

type GroupResultsProps = {
  /** Trimmed search text. Empty lists every group in `scope`. */
  query: string;
  scope?: GroupScope;
  emptyState?: ReactNode;
};

export function GroupResults({ query, scope, emptyState }: GroupResultsProps) {
  const navigation = useAppNavigation();
  const groupsQuery = useInfiniteQuery({
    ...listGroupsInfiniteOptions({ query: { query: query || undefined, scope } }),
    ...cursorPagination,
    meta: scope === 'joined' ? { persist: true } : {},
  });
  return (
    <PaginatedList
      key={`${scope}:${query}`}
      query={groupsQuery}
      header={<View className="h-3" />}
      renderItem={(group) => <GroupCard group={group} />}
      gutter={16}
      gap={12}
      skeleton={<GroupCardsSkeleton />}
      emptyState={
        emptyState ?? (
          <EmptyState
            artwork="search"
            title="No groups found"
            message="Start the one you were looking for."
            action={{ label: 'Create a group', onPress: () => navigation.navigate('CreateGroup') }}
          />
        )
      }
    />
  );
}
