import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type ModerationParamList = {
  Report: {
    subjectType:
      | 'user'
      | 'post'
      | 'comment'
      | 'message'
      | 'group'
      | 'listing'
      | 'location'
      | 'casting_call'
      | 'review'
      | 'project'
      | 'ad';
    subjectId: string;
  };
  Verification: undefined;
  AdminQueue: undefined;
  UserHistory: { userId: string };
  BlockedUsers: undefined;
};

export const moderationRoutes: RouteDefinitions<ModerationParamList> = {};
