import { useInfiniteQuery } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/routes';
import { PersonList } from '@/components/people/person-list';
import { RequestButtons } from '@/components/people/request-buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { approveGroupJoinRequest, declineGroupJoinRequest } from '@/lib/api/generated';
import { listGroupJoinRequestsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { invalidateGroups } from './group-queries';

export function GroupRequestsScreen({ route }: ScreenProps<'GroupRequests'>) {
  const { groupId } = route.params;
  const requestsQuery = useInfiniteQuery({
    ...listGroupJoinRequestsInfiniteOptions({ path: { groupId } }),
    ...cursorPagination,
    staleTime: 0,
  });
  return (
    <Screen title="Requests to join" subtitle="New members can read past posts too.">
      <PersonList
        query={requestsQuery}
        renderTrailing={({ id: userId, displayName }) => (
          <RequestButtons
            key={userId}
            requesterName={displayName}
            acceptLabel="Approve"
            onAccept={() => approveGroupJoinRequest({ path: { groupId, userId } })}
            onDecline={() => declineGroupJoinRequest({ path: { groupId, userId } })}
            onAnswered={invalidateGroups}
          />
        )}
        emptyState={
          <EmptyState artwork="people" title="No requests" message="People who ask to join will show here." />
        }
      />
    </Screen>
  );
}
