import type { RouteDefinitions } from '@/app/navigation/route-definition';
import type { ProjectLink } from '@/hooks/use-project-link';

import { ListingDetailScreen } from './listing-detail-screen';
import { ListingEditorScreen } from './listing-editor-screen';
import { MarketScreen } from './market-screen';
import { MyListingsScreen } from './my-listings-screen';

export type MarketParamList = {
  Market: undefined;
  ListingDetail: ProjectLink & { listingId: string; startDate?: string; endDate?: string };
  ListingEditor: { listingId?: string } | undefined;
  MyListings: undefined;
};

export const marketRoutes: RouteDefinitions<MarketParamList> = {
  Market: { component: MarketScreen, path: 'market', presentation: 'tabRoot' },
  ListingDetail: { component: ListingDetailScreen, path: 'listings/:listingId', presentation: 'cover' },
  ListingEditor: {
    component: ListingEditorScreen,
    path: 'listing-editor/:listingId?',
    presentation: 'modal',
  },
  MyListings: { component: MyListingsScreen, path: 'my-listings', presentation: 'browse' },
};
