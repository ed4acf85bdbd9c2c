import type { ListingDetail, ListingSummary, Quote } from '@/lib/api/generated';

import { buildMedia, buildUser } from '../support/builders';

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    unitPriceMinor: 2000,
    dayCount: 1,
    amountMinor: 2000,
    feeMinor: 100,
    totalMinor: 2100,
    currency: 'USD',
    ...overrides,
  };
}

/** Another user's live rental at 20.00 a day, with 15 June 2099 blocked. It also serves as a list item. */
export function buildListing(overrides: Partial<ListingDetail> = {}): ListingDetail & ListingSummary {
  return {
    id: 'listing-1',
    itemType: 'listing',
    title: 'LED softbox pair',
    description: 'Two panels with stands.',
    coverPhoto: buildMedia(),
    photos: [buildMedia()],
    city: 'Pasadena',
    cityId: 5381396,
    timeZone: 'America/Los_Angeles',
    distanceKm: null,
    currency: 'USD',
    priceMinor: 2000,
    ratePerDayMinor: 2000,
    unitQuote: buildQuote(),
    status: 'live',
    rejectionNote: null,
    version: 1,
    submittedAt: '2027-01-04T12:00:00Z',
    ratingAvg: null,
    ratingCount: 0,
    ownerId: 'user-lena',
    owner: buildUser(),
    ownerRatingAvg: 4.75,
    ownerRatingCount: 4,
    category: 'lighting',
    mode: 'rent',
    condition: 'good',
    quantity: null,
    offersPickup: false,
    offersDelivery: false,
    deliveryDays: null,
    isRemote: false,
    calendar: { today: '2099-06-01', blockedDates: ['2099-06-15'], bookedDates: [] },
    ...overrides,
  };
}

/** Three units at 100.00 each. */
export function buildSaleListing(overrides: Partial<ListingDetail> = {}) {
  const amounts = { unitPriceMinor: 10000, amountMinor: 10000, feeMinor: 500, totalMinor: 10500 };
  return buildListing({
    mode: 'sale',
    priceMinor: 10000,
    ratePerDayMinor: null,
    quantity: 3,
    offersPickup: true,
    unitQuote: buildQuote({ ...amounts, dayCount: null }),
    ...overrides,
  });
}
