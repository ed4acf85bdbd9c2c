import {
  buildCatalogSearch,
  type CatalogFilters,
  countCatalogFilters,
  NO_CATALOG_FILTERS,
} from '@/components/catalog/search-filters';
import type { City, LocationAmenity, LocationStyle } from '@/lib/api/generated';

import type { LocationSearch } from './location-queries';

export type LocationFilters = CatalogFilters & {
  styles: LocationStyle[];
  amenities: LocationAmenity[];
  crewSize?: number;
};

export const NO_FILTERS: LocationFilters = {
  ...NO_CATALOG_FILTERS,
  styles: [],
  amenities: [],
  crewSize: undefined,
};

export function countFilters(filters: LocationFilters): number {
  const { styles, amenities, crewSize } = filters;
  return countCatalogFilters(filters) + [styles.length, amenities.length, crewSize].filter(Boolean).length;
}

export function buildLocationSearch(filters: LocationFilters, homeCity: City | null): LocationSearch {
  const { styles, amenities, crewSize } = filters;
  return {
    ...buildCatalogSearch(filters, homeCity),
    styles: styles.length > 0 ? styles : undefined,
    amenities: amenities.length > 0 ? amenities : undefined,
    crewSize,
  };
}

/** On the map, the visible region replaces the place filter. */
export function buildMapSearch(filters: LocationFilters): LocationSearch {
  return buildLocationSearch({ ...filters, origin: null, sort: NO_FILTERS.sort }, null);
}
