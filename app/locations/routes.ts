import type { RouteDefinitions } from '@/app/navigation/route-definition';
import type { ProjectLink } from '@/hooks/use-project-link';

import { BookingRequestsScreen } from './booking-requests-screen';
import { LocationDetailScreen } from './location-detail-screen';
import { LocationEditorScreen } from './location-editor-screen';
import { LocationSearchScreen } from './location-search-screen';
import { MyLocationsScreen } from './my-locations-screen';

export type LocationsParamList = {
  LocationDetail: ProjectLink & { locationId: string; startDate?: string; endDate?: string };
  LocationEditor: { locationId?: string } | undefined;
  LocationSearch: (ProjectLink & { query?: string; startDate?: string; endDate?: string }) | undefined;
  MyLocations: undefined;
  BookingRequests: undefined;
};

export const locationsRoutes: RouteDefinitions<LocationsParamList> = {
  LocationDetail: { component: LocationDetailScreen, path: 'locations/:locationId', presentation: 'cover' },
  LocationEditor: {
    component: LocationEditorScreen,
    path: 'location-editor/:locationId?',
    presentation: 'modal',
  },
  LocationSearch: { component: LocationSearchScreen, path: 'locations', presentation: 'browse' },
  MyLocations: { component: MyLocationsScreen, path: 'my-locations', presentation: 'browse' },
  BookingRequests: { component: BookingRequestsScreen, path: 'booking-requests', presentation: 'browse' },
};
