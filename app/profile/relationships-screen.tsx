import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { PersonList } from '@/components/people/person-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import {
  listConnectionsInfiniteOptions,
  listFollowedUsersInfiniteOptions,
  listFollowersInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { ConnectionRequestsLink } from './connection-requests';
import { useProfileQuery } from './profile-queries';

const TABS = [
  {
    value: 'followers',
    label: 'Followers',
    emptyTitle: 'No followers yet',
    getOptions: listFollowersInfiniteOptions,
  },
  {
    value: 'following',
    label: 'Following',
    emptyTitle: 'Not following anyone yet',
    getOptions: listFollowedUsersInfiniteOptions,
  },
  {
    value: 'connections',
    label: 'Connections',
    emptyTitle: 'No connections yet',
    getOptions: listConnectionsInfiniteOptions,
  },
] as const;

export type RelationshipTab = (typeof TABS)[number]['value'];

function RelationshipLists({ userId, initialTab }: { userId: string; initialTab?: RelationshipTab }) {
  const navigation = useAppNavigation();
  const isOwn = useCurrentUser().id === userId;
  const { data: profile } = useProfileQuery(userId);
  const [selectedValue, setSelectedValue] = useState(initialTab);
  const tab = TABS.find(({ value }) => value === selectedValue) ?? TABS[0];
  // A follow does not refetch these lists, so that an unfollowed row stays until the list is opened again.
  const peopleQuery = useInfiniteQuery({
    ...tab.getOptions({ path: { userId } }),
    ...cursorPagination,
    staleTime: 0,
  });
  const findPeople = (): void => navigation.navigate('Tabs', { screen: 'SearchTab' }, { pop: true });

  return (
    <Screen title={profile?.displayName ?? 'People'}>
      <SegmentedControl options={TABS} value={tab.value} onChange={setSelectedValue} className="mx-4 mb-2" />
      {tab.value === 'connections' && (
        <ConnectionRequestsLink count={profile?.connectionRequestCount ?? 0} className="mx-4 mb-2 mt-1" />
      )}
      <PersonList
        key={tab.value}
        query={peopleQuery}
        emptyState={
          <EmptyState
            artwork="people"
            title={tab.emptyTitle}
            action={isOwn ? { label: 'Find people', onPress: findPeople } : undefined}
          />
        }
      />
    </Screen>
  );
}

export function RelationshipsScreen({ route }: ScreenProps<'Relationships'>) {
  return <RelationshipLists userId={route.params.userId} initialTab={route.params.tab} />;
}

export function ConnectionsScreen() {
  return <RelationshipLists userId={useCurrentUser().id} initialTab="connections" />;
}
