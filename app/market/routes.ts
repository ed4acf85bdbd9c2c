import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { MarketScreen } from './market-screen';

export type MarketParamList = {
  Market: undefined;
  ListingDetail: { listingId: string };
  MyListings: undefined;
};

export const marketRoutes: RouteDefinitions<MarketParamList> = {
  Market: { component: MarketScreen, path: 'market', presentation: 'tabRoot' },
};
