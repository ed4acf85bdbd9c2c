import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { GroupDetailScreen } from './group-detail-screen';
import { CreateGroupScreen, EditGroupScreen } from './group-editor-screens';
import { GroupMembersScreen } from './group-members-screen';
import { GroupRequestsScreen } from './group-requests-screen';
import { GroupsScreen } from './groups-screen';

export type GroupsParamList = {
  Groups: undefined;
  GroupDetail: { groupId: string };
  CreateGroup: undefined;
  EditGroup: { groupId: string };
  GroupMembers: { groupId: string };
  GroupRequests: { groupId: string };
};

export const groupsRoutes: RouteDefinitions<GroupsParamList> = {
  Groups: { component: GroupsScreen, path: 'groups', presentation: 'browse' },
  GroupDetail: { component: GroupDetailScreen, path: 'groups/:groupId', presentation: 'browse' },
  CreateGroup: { component: CreateGroupScreen, path: 'groups/new', presentation: 'modal' },
  EditGroup: { component: EditGroupScreen, path: 'groups/:groupId/edit', presentation: 'modal' },
  GroupMembers: { component: GroupMembersScreen, path: 'groups/:groupId/members', presentation: 'browse' },
  GroupRequests: { component: GroupRequestsScreen, path: 'groups/:groupId/requests', presentation: 'browse' },
};
