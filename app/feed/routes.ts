import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { FeedScreen } from './feed-screen';

export type FeedParamList = {
  Feed: undefined;
};

export const feedRoutes: RouteDefinitions<FeedParamList> = {
  Feed: { component: FeedScreen, path: 'feed', presentation: 'tabRoot' },
};
