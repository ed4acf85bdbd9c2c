import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { ConnectionRequestsScreen } from './connection-requests-screen';
import { DemoReelScreen } from './demo-reel-screen';
import { EditProfileScreen } from './edit-profile-screen';
import { OwnProfileScreen, ProfileByHandleScreen, ProfileScreen } from './profile-screens';
import { ConnectionsScreen, type RelationshipTab, RelationshipsScreen } from './relationships-screen';

export type ProfileParamList = {
  OwnProfile: undefined;
  Profile: { userId: string };
  ProfileByHandle: { handle: string };
  EditProfile: undefined;
  DemoReel: undefined;
  Relationships: { userId: string; tab?: RelationshipTab };
  Connections: undefined;
  ConnectionRequests: undefined;
};

export const profileRoutes: RouteDefinitions<ProfileParamList> = {
  OwnProfile: { component: OwnProfileScreen, path: 'profile', presentation: 'tabRoot' },
  Profile: { component: ProfileScreen, path: 'users/:userId', presentation: 'browse' },
  ProfileByHandle: { component: ProfileByHandleScreen, path: 'handles/:handle', presentation: 'browse' },
  EditProfile: { component: EditProfileScreen, path: 'profile/edit', presentation: 'modal' },
  DemoReel: { component: DemoReelScreen, path: 'profile/demo-reel', presentation: 'cover' },
  Relationships: { component: RelationshipsScreen, path: 'users/:userId/people', presentation: 'browse' },
  Connections: { component: ConnectionsScreen, path: 'connections', presentation: 'browse' },
  ConnectionRequests: {
    component: ConnectionRequestsScreen,
    path: 'connections/requests',
    presentation: 'browse',
  },
};
