import type { City, ListListingsData } from '@/lib/api/generated';
import { addDays, type DateRange, getTodayDate } from '@/lib/format/dates';

const MAX_DAYS_AHEAD = 365;

/** As a radius, limits the search to the origin's own city. */
export const CITY_ONLY = 0;

/** The query parameters that listings and locations have in common. */
type CatalogSearch = Omit<NonNullable<ListListingsData['query']>, 'category' | 'modes' | 'sellerId'>;

export type CatalogSort = NonNullable<CatalogSearch['sort']>;

/** A city, or the device's position, which has no `id`. */
export type SearchOrigin = Pick<City, 'name' | 'latitude' | 'longitude'> & { id?: number };

export type CatalogFilters = {
  minPriceMinor?: number;
  maxPriceMinor?: number;
  origin: SearchOrigin | null;
  radiusKm: number;
  dates: DateRange | null;
  sort: CatalogSort;
};

export const NO_CATALOG_FILTERS: CatalogFilters = {
  minPriceMinor: undefined,
  maxPriceMinor: undefined,
  origin: null,
  radiusKm: 50,
  dates: null,
  sort: 'relevance',
};

export function getSearchDateLimits(): { minDate: string; maxDate: string } {
  const today = getTodayDate();
  return { minDate: today, maxDate: addDays(today, MAX_DAYS_AHEAD) };
}

export function countCatalogFilters({
  minPriceMinor,
  maxPriceMinor,
  origin,
  dates,
  sort,
}: CatalogFilters): number {
  return [minPriceMinor ?? maxPriceMinor, origin, dates, sort !== NO_CATALOG_FILTERS.sort].filter(Boolean)
    .length;
}

function buildPlaceSearch({ origin, radiusKm, sort }: CatalogFilters, homeCity: City | null): CatalogSearch {
  if (!origin) {
    return sort === 'distance' ? { latitude: homeCity?.latitude, longitude: homeCity?.longitude } : {};
  }
  const { id: cityId, latitude, longitude } = origin;
  return { latitude, longitude, ...(radiusKm === CITY_ONLY ? { cityId } : { radiusKm }) };
}

/** Without an origin, sorting by distance measures from `homeCity`. */
export function buildCatalogSearch(filters: CatalogFilters, homeCity: City | null): CatalogSearch {
  const { minPriceMinor, maxPriceMinor, dates, sort } = filters;
  return {
    minPriceMinor,
    maxPriceMinor,
    sort: sort === NO_CATALOG_FILTERS.sort ? undefined : sort,
    ...dates,
    ...buildPlaceSearch(filters, homeCity),
  };
}
