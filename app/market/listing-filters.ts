import type { City, ListingMode } from '@/lib/api/generated';
import type { DateRange } from '@/lib/format/dates';

import type { ListingSearch } from './listing-queries';

export type ListingSort = NonNullable<ListingSearch['sort']>;

/** A city, or the device's position, which has no `id`. */
export type SearchOrigin = Pick<City, 'name' | 'latitude' | 'longitude'> & { id?: number };

/** As a radius, limits the search to the origin's own city. */
export const CITY_ONLY = 0;

export type ListingFilters = {
  mode: ListingMode | null;
  minPriceMinor?: number;
  maxPriceMinor?: number;
  origin: SearchOrigin | null;
  radiusKm: number;
  dates: DateRange | null;
  sort: ListingSort;
};

export const NO_FILTERS: ListingFilters = {
  mode: null,
  origin: null,
  radiusKm: 50,
  dates: null,
  sort: 'relevance',
};

export function countFilters({
  mode,
  minPriceMinor,
  maxPriceMinor,
  origin,
  dates,
  sort,
}: ListingFilters): number {
  return [mode, minPriceMinor ?? maxPriceMinor, origin, dates, sort !== NO_FILTERS.sort].filter(Boolean)
    .length;
}

function buildPlaceSearch({ origin, radiusKm, sort }: ListingFilters, homeCity: City | null): ListingSearch {
  if (!origin) {
    return sort === 'distance' ? { latitude: homeCity?.latitude, longitude: homeCity?.longitude } : {};
  }
  const { id: cityId, latitude, longitude } = origin;
  return { latitude, longitude, ...(radiusKm === CITY_ONLY ? { cityId } : { radiusKm }) };
}

/** Without an origin, sorting by distance measures from `homeCity`. */
export function buildListingSearch(filters: ListingFilters, homeCity: City | null): ListingSearch {
  const { mode, minPriceMinor, maxPriceMinor, dates, sort } = filters;
  return {
    modes: mode ? [mode] : undefined,
    minPriceMinor,
    maxPriceMinor,
    sort: sort === NO_FILTERS.sort ? undefined : sort,
    ...dates,
    ...buildPlaceSearch(filters, homeCity),
  };
}
