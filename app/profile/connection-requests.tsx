import { RequestButtons } from '@/components/people/request-buttons';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { acceptConnectionRequest, declineConnectionRequest, type UserSummary } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

import { invalidateConnections } from './profile-queries';

export function ConnectionRequestButtons({ requester }: { requester: UserSummary }) {
  const path = { userId: requester.id };
  return (
    <RequestButtons
      key={requester.id}
      requesterName={requester.displayName}
      acceptLabel="Accept"
      onAccept={() => acceptConnectionRequest({ path })}
      onDecline={() => declineConnectionRequest({ path })}
      onAnswered={invalidateConnections}
    />
  );
}

/** Opens the requests that await the user. It is absent when there are none. */
export function ConnectionRequestsLink({ count, className }: { count: number; className?: string }) {
  const navigation = useAppNavigation();
  if (count === 0) return null;
  return (
    <Card isPadded={false} className={className}>
      <ListRow
        icon="person-add-outline"
        title={pluralize(count, 'connection request')}
        onPress={() => navigation.navigate('ConnectionRequests')}
        className="px-3"
      />
    </Card>
  );
}
