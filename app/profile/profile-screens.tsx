import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/query-view';
import { SharedScrollOffset } from '@/components/shared-scroll-offset';
import { Screen } from '@/components/ui/screen';
import { useCurrentUser } from '@/hooks/use-current-user';
import { hasErrorStatus } from '@/lib/api/api-error';
import type { Profile } from '@/lib/api/generated';
import { getProfileByHandleOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { ProfileContent } from './profile-content';
import { OtherProfileMenu, OwnProfileActions } from './profile-menus';
import { useProfileQuery, useUserPostsQuery } from './profile-queries';
import { ProfileSkeleton } from './profile-skeleton';

type ProfileBodyProps = { query: UseQueryResult<Profile> };

function ProfileBody({ query }: ProfileBodyProps) {
  return (
    <QueryView query={query} skeleton={<ProfileSkeleton />} notFoundTitle="This profile isn't available">
      {(profile) => (
        <SharedScrollOffset key={profile.id}>
          <ProfileContent profile={profile} onRefresh={query.refetch} />
        </SharedScrollOffset>
      )}
    </QueryView>
  );
}

function PushedProfileScreen({ query }: ProfileBodyProps) {
  const currentUser = useCurrentUser();
  const profile = hasErrorStatus(query.error, 404) ? undefined : query.data;
  return (
    <Screen
      title={profile ? `@${profile.handle}` : 'Profile'}
      actions={profile && profile.id !== currentUser.id && <OtherProfileMenu profile={profile} />}
    >
      <ProfileBody query={query} />
    </Screen>
  );
}

/** Also starts loading the portfolio, which would otherwise wait for the profile. */
function useProfileScreenQuery(userId: string): UseQueryResult<Profile> {
  useUserPostsQuery(userId, 'portfolio');
  return useProfileQuery(userId);
}

export function OwnProfileScreen() {
  const { id, handle } = useCurrentUser();
  const query = useProfileScreenQuery(id);
  return (
    <Screen header="large" title={`@${handle}`} actions={<OwnProfileActions profile={query.data} />}>
      <ProfileBody query={query} />
    </Screen>
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  return <PushedProfileScreen query={useProfileScreenQuery(route.params.userId)} />;
}

export function ProfileByHandleScreen({ route }: ScreenProps<'ProfileByHandle'>) {
  return <PushedProfileScreen query={useQuery(getProfileByHandleOptions({ path: route.params }))} />;
}
