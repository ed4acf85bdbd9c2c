import { useInfiniteQuery } from '@tanstack/react-query';

import { PersonList } from '@/components/people/person-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { listConnectionRequestsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { ConnectionRequestButtons } from './connection-requests';

export function ConnectionRequestsScreen() {
  const requestsQuery = useInfiniteQuery({
    ...listConnectionRequestsInfiniteOptions(),
    ...cursorPagination,
    staleTime: 0,
  });
  return (
    <Screen title="Connection requests" subtitle="If you decline, they aren't told.">
      <PersonList
        query={requestsQuery}
        renderTrailing={(person) => <ConnectionRequestButtons requester={person} />}
        emptyState={
          <EmptyState
            artwork="people"
            title="No requests"
            message="People who ask to connect will show here."
          />
        }
      />
    </Screen>
  );
}
