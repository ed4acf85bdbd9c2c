import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type LocationsParamList = {
  LocationDetail: { locationId: string };
  MyLocations: undefined;
};

export const locationsRoutes: RouteDefinitions<LocationsParamList> = {};
