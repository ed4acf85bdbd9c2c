import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { SearchScreen } from './search-screen';

export type SearchParamList = {
  Search: undefined;
};

export const searchRoutes: RouteDefinitions<SearchParamList> = {
  Search: { component: SearchScreen, path: 'search', presentation: 'tabRoot' },
};
