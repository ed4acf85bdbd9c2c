import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { OwnProfileScreen } from './own-profile-screen';

export type ProfileParamList = {
  OwnProfile: undefined;
  Profile: { userId: string };
  ProfileByHandle: { handle: string };
  EditProfile: undefined;
  Connections: undefined;
};

export const profileRoutes: RouteDefinitions<ProfileParamList> = {
  OwnProfile: { component: OwnProfileScreen, path: 'profile', presentation: 'tabRoot' },
};
