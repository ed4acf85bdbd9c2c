import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { DecisionButtons } from '@/components/moderation/decision-buttons';
import type { Decision } from '@/components/moderation/decision-sheet';
import { QueryView } from '@/components/query-view';
import { StatusPill, type StatusTone } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CounterTile } from '@/components/ui/counter-tile';
import { SectionHeader } from '@/components/ui/section';
import { SkeletonCards } from '@/components/ui/skeleton';
import { UserRow } from '@/components/user-row';
import { useCurrentUser } from '@/hooks/use-current-user';
import { revokeVerification, suspendUser, type UserOverview, type UserStatus } from '@/lib/api/generated';
import { getUserOverviewOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { AuditLogList, useAuditLogQuery } from './audit-log-list';
import { HistoryNote } from './history-note';
import { ModeratorScreen } from './moderator-screen';
import { createBadgeRevocation, createRestoration, createSuspension } from './user-decisions';

const STATUS_PILLS: Record<UserStatus, { label: string; tone: StatusTone }> = {
  active: { label: 'Active', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'danger' },
  deleting: { label: 'Being deleted', tone: 'muted' },
  deleted: { label: 'Deleted', tone: 'muted' },
};

function listDecisions({ user, history }: UserOverview): Decision[] {
  const path = { userId: user.id };
  const decisions = [
    user.verified && createBadgeRevocation(user, (note) => revokeVerification({ path, body: { note } })),
    history.status === 'active' && createSuspension(user, (note) => suspendUser({ path, body: { note } })),
    history.status === 'suspended' && createRestoration(user),
  ];
  return decisions.filter((decision) => decision !== false);
}

function OverviewHeader({ overview }: { overview: UserOverview }) {
  const { user, history, openCaseCount } = overview;
  const isOwnHistory = useCurrentUser().id === user.id;
  return (
    <View className="gap-3 px-4 pb-3 pt-1">
      <Card className="gap-3">
        <UserRow
          user={user}
          subtitle={`@${user.handle} · ${user.role}`}
          avatarSize={56}
          trailing={<StatusPill {...STATUS_PILLS[history.status]} />}
          className=""
        />
        <HistoryNote history={history} />
        {!isOwnHistory && <DecisionButtons decisions={listDecisions(overview)} />}
      </Card>
      <View className="flex-row gap-2">
        <CounterTile count={openCaseCount} label="Open cases" />
        <CounterTile count={history.removalCount} label="Removals" />
        <CounterTile count={history.suspensionCount} label="Suspensions" />
      </View>
      <SectionHeader title="Decisions" className="mt-3" />
    </View>
  );
}

function UserHistoryBody({ userId }: { userId: string }) {
  const overviewQuery = useQuery(getUserOverviewOptions({ path: { userId } }));
  // Starts loading the decisions, which would otherwise wait for the overview.
  useAuditLogQuery(userId);
  return (
    <QueryView query={overviewQuery} skeleton={<SkeletonCards />} notFoundTitle="This user doesn't exist">
      {(overview) => (
        <AuditLogList
          userId={userId}
          header={<OverviewHeader overview={overview} />}
          onRefresh={overviewQuery.refetch}
        />
      )}
    </QueryView>
  );
}

export function UserHistoryScreen({ route }: ScreenProps<'UserHistory'>) {
  return (
    <ModeratorScreen title="Moderation history">
      <UserHistoryBody userId={route.params.userId} />
    </ModeratorScreen>
  );
}
