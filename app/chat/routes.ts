import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type ChatParamList = {
  Threads: undefined;
  Thread: { userId: string };
  Share: { subjectType: 'post' | 'listing' | 'location' | 'casting_call'; subjectId: string };
};

export const chatRoutes: RouteDefinitions<ChatParamList> = {};
