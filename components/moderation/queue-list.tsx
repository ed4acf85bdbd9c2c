import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PaginatedList, type PaginatedQuery } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonCards } from '@/components/ui/skeleton';
import { invalidateOperations } from '@/lib/query/cache-updates';

type QueueListProps<Case> = {
  query: PaginatedQuery<Case>;
  /** Returns a CaseCard. */
  renderItem: (item: Case) => ReactElement;
  /** Says what will appear here, such as "New and edited listings appear here.". */
  emptyMessage: string;
};

/** The body of an Admin Queue tab. */
export function QueueList<Case>({ query, renderItem, emptyMessage }: QueueListProps<Case>) {
  return (
    <PaginatedList
      query={query}
      renderItem={renderItem}
      onRefresh={() => invalidateOperations('getQueueCounts')}
      header={<View className="h-3" />}
      gutter={16}
      gap={12}
      skeleton={<SkeletonCards />}
      emptyState={
        <EmptyState icon="checkmark-done-outline" title="Nothing to review" message={emptyMessage} />
      }
    />
  );
}
