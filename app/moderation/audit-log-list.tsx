import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CaseCard } from '@/components/moderation/case-card';
import { PaginatedList, type PaginatedQuery } from '@/components/paginated-list';
import { StatusPill, Tag } from '@/components/ui/badge';
import { Note } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonCards } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { AuditLogEntry } from '@/lib/api/generated';
import { listAuditLogInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { ACTION_PILLS, SUBJECT_LABELS } from './labels';

function AuditLogCard({ entry, showsUser }: { entry: AuditLogEntry; showsUser: boolean }) {
  const badges = (
    <>
      <Tag label={SUBJECT_LABELS[entry.subjectType]} />
      <StatusPill {...ACTION_PILLS[entry.action]} />
    </>
  );
  return (
    <CaseCard user={showsUser ? entry.affectedUser : null} openedAt={entry.createdAt} badges={badges}>
      {entry.note ? <Text selectable>{entry.note}</Text> : null}
      <Note icon="shield-outline" message={`By ${entry.moderator.displayName}`} />
    </CaseCard>
  );
}

type AuditLogListProps = {
  /** Limits the list to the decisions that affected this user. */
  userId?: string;
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

export function useAuditLogQuery(userId: string | undefined): PaginatedQuery<AuditLogEntry> {
  return useInfiniteQuery({ ...listAuditLogInfiniteOptions({ query: { userId } }), ...cursorPagination });
}

export function AuditLogList({ userId, ...listProps }: AuditLogListProps) {
  const logQuery = useAuditLogQuery(userId);
  return (
    <PaginatedList
      query={logQuery}
      renderItem={(entry) => <AuditLogCard entry={entry} showsUser={userId === undefined} />}
      gutter={16}
      gap={12}
      skeleton={<SkeletonCards />}
      emptyState={
        <EmptyState
          icon="time-outline"
          title="No decisions yet"
          message="Each one is kept here with its note."
        />
      }
      {...listProps}
    />
  );
}
