import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type StoriesParamList = {
  StoryComposer: undefined;
  StoryViewer: { userId: string };
};

export const storiesRoutes: RouteDefinitions<StoriesParamList> = {};
