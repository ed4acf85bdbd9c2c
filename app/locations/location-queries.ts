import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { OwnerControls } from '@/components/catalog/use-owner-actions';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';
import type { ListLocationsData, LocationSummary } from '@/lib/api/generated';
import { listLocationsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination, type Page } from '@/lib/query/pagination';

const NEARBY_RADIUS_KM = 100;

export type LocationSearch = NonNullable<ListLocationsData['query']>;

type LocationsQuery = UseInfiniteQueryResult<InfiniteData<Page<LocationSummary>>, unknown>;

export function useLocationsQuery(search: LocationSearch): LocationsQuery {
  const isUnfiltered = Object.values(search).every((value) => value === undefined);
  return useInfiniteQuery({
    ...listLocationsInfiniteOptions({ query: search }),
    ...cursorPagination,
    meta: { persist: isUnfiltered || undefined },
  });
}

/** The locations around the profile's city, nearest first. It asks for no device permission. */
export function useNearbyLocationsQuery(): LocationsQuery {
  const { city } = useCurrentAccount();
  return useLocationsQuery(
    city
      ? { latitude: city.latitude, longitude: city.longitude, radiusKm: NEARBY_RADIUS_KM, sort: 'distance' }
      : {},
  );
}

export function invalidateLocations(): Promise<void> {
  return invalidateOperations(
    'listLocations',
    'listLocationPins',
    'listOwnLocations',
    'listPendingLocations',
    'getLocation',
  );
}

export function useLocationControls(locationId: string): OwnerControls {
  const navigation = useAppNavigation();
  return {
    onEdit: () => navigation.navigate('LocationEditor', { locationId }),
    onChanged: invalidateLocations,
  };
}
