import type { LocationDetail, LocationSummary } from '@/lib/api/generated';

import { buildListing } from '../market/builders';
import { buildMedia, buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';

export const EXACT_ADDRESS = { address: '418 Molino Street', latitude: 34.0418, longitude: -118.2333 };

/** Another user's live loft at 850.00 a day, with 15 June 2099 blocked. It also serves as a list item and a pin. */
export function buildLocation(
  overrides: Partial<LocationDetail & LocationSummary> = {},
): LocationDetail & LocationSummary {
  return {
    ...buildListing(),
    id: 'location-1',
    itemType: 'location',
    title: 'Brick loft',
    description: 'Soft light all day.',
    photos: ['photo-1', 'photo-2', 'photo-3'].map((key) => buildMedia({ key })),
    city: 'Los Angeles',
    priceMinor: 85000,
    ratePerDayMinor: 85000,
    style: 'industrial',
    area: 'Arts District',
    tags: ['exposed brick'],
    amenities: ['three_phase_power'],
    crewCapacity: 25,
    houseRules: 'No open flame.',
    latitude: 34.046,
    longitude: -118.236,
    exactAddress: null,
    matchedTerms: [],
    ...overrides,
  };
}

export function createLocationsApi(locations = [buildLocation()]) {
  return new FakeApi()
    .on('GET /listings', buildPage([]))
    .on('GET /orders/counts', { needsActionCount: 0, bookingRequestCount: 0 })
    .on('GET /locations', buildPage(locations))
    .on('GET /locations/{locationId}', locations[0])
    .on('GET /locations/pins', { items: locations, isTruncated: false });
}
