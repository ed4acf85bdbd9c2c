import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type GroupsParamList = {
  Groups: undefined;
  GroupDetail: { groupId: string };
};

export const groupsRoutes: RouteDefinitions<GroupsParamList> = {};
