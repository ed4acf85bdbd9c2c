import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { CaseCard } from '@/components/moderation/case-card';
import { DecisionButtons } from '@/components/moderation/decision-buttons';
import { QueueList } from '@/components/moderation/queue-list';
import { StatusPill } from '@/components/ui/badge';
import { SegmentedControl } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { listSuspendedUsersInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { AuditLogList } from './audit-log-list';
import { ACTION_PILLS } from './labels';
import { ModeratorScreen } from './moderator-screen';
import { createRestoration } from './user-decisions';

const VIEW_OPTIONS = [
  { value: 'decisions', label: 'All decisions' },
  { value: 'suspensions', label: 'Suspended now' },
] as const;

function SuspendedUserList() {
  const usersQuery = useInfiniteQuery({ ...listSuspendedUsersInfiniteOptions(), ...cursorPagination });
  return (
    <QueueList
      query={usersQuery}
      renderItem={(user) => (
        <CaseCard
          user={user}
          openedAt={user.suspension.createdAt}
          badges={<StatusPill {...ACTION_PILLS.suspend} />}
        >
          <Text selectable>{user.suspension.note}</Text>
          <DecisionButtons decisions={[createRestoration(user)]} />
        </CaseCard>
      )}
      emptyMessage="No account is suspended."
    />
  );
}

export function AuditLogScreen() {
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('decisions');
  return (
    <ModeratorScreen title="Audit log">
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} className="mx-4" />
      {view === 'decisions' ? <AuditLogList header={<View className="h-3" />} /> : <SuspendedUserList />}
    </ModeratorScreen>
  );
}
