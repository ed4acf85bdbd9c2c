import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type ReelsParamList = {
  ReelComposer: { groupId?: string; isDemoReel?: boolean } | undefined;
  ReelViewer: { postId?: string } | undefined;
};

export const reelsRoutes: RouteDefinitions<ReelsParamList> = {};
