import {
  buildCatalogSearch,
  type CatalogFilters,
  countCatalogFilters,
  NO_CATALOG_FILTERS,
} from '@/components/catalog/search-filters';
import type { City, ListingMode } from '@/lib/api/generated';

import type { ListingSearch } from './listing-queries';

export type ListingFilters = CatalogFilters & { mode: ListingMode | null };

export const NO_FILTERS: ListingFilters = { ...NO_CATALOG_FILTERS, mode: null };

export function countFilters(filters: ListingFilters): number {
  return countCatalogFilters(filters) + (filters.mode ? 1 : 0);
}

export function buildListingSearch(filters: ListingFilters, homeCity: City | null): ListingSearch {
  return { ...buildCatalogSearch(filters, homeCity), modes: filters.mode ? [filters.mode] : undefined };
}
