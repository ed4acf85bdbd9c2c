import type { Checkout, Dispute, OrderDetail, OrderStep, Review } from '@/lib/api/generated';

import { buildQuote, buildSaleListing } from '../market/builders';
import { buildCurrentUser, buildMedia, buildUser, CURRENT_USER_ID } from '../support/builders';

const SELLER = buildUser({ id: 'user-tobi', displayName: 'Tobi Ade' });

/** A sale of 100.00 with pickup or delivery. */
export function buildCheckout(overrides: Partial<Checkout> = {}): Checkout {
  const item = buildSaleListing();
  return {
    item,
    seller: SELLER,
    kind: 'sale',
    quote: item.unitQuote,
    fulfillmentOptions: ['pickup', 'delivery'],
    deliveryDays: null,
    isSoldOut: false,
    freeCancellationEndsAt: null,
    availableMinor: 20000,
    shortfallMinor: 0,
    ...overrides,
  };
}

export function buildStep(overrides: Partial<OrderStep> = {}): OrderStep {
  return {
    status: 'paid',
    event: null,
    actorRole: null,
    note: '',
    occurredAt: null,
    dueAt: null,
    ...overrides,
  };
}

/** The current user's paid rental of 3 days at 20.00. It also serves as a list item. */
export function buildOrder(overrides: Partial<OrderDetail> = {}): OrderDetail {
  return {
    ...buildQuote({ dayCount: 3, amountMinor: 6000, feeMinor: 300, totalMinor: 6300 }),
    id: 'order-1',
    status: 'paid',
    kind: 'rental',
    targetType: 'listing',
    targetId: 'listing-1',
    title: 'LED softbox pair',
    coverPhoto: buildMedia(),
    buyerId: CURRENT_USER_ID,
    sellerId: SELLER.id,
    buyer: buildCurrentUser(),
    seller: SELLER,
    startDate: '2099-06-09',
    endDate: '2099-06-11',
    timeZone: 'America/Los_Angeles',
    deadlineAt: null,
    freeCancellationEndsAt: '2099-06-06T07:00:00Z',
    disputeWindowEndsAt: '2099-06-15T07:00:00Z',
    deliveryDays: null,
    fulfillment: null,
    deliveryAddress: null,
    note: '',
    purpose: null,
    crewSize: null,
    createdAt: '2027-01-04T12:00:00Z',
    role: 'buyer',
    actions: [],
    needsAction: false,
    timeline: [buildStep({ event: 'pay', actorRole: 'buyer', occurredAt: '2027-01-04T12:00:00Z' })],
    dispute: null,
    reviews: [],
    ...overrides,
  };
}

/** An open dispute by the seller. */
export function buildDispute(overrides: Partial<Dispute> = {}): Dispute {
  return {
    id: 'dispute-1',
    orderId: 'order-1',
    openerId: SELLER.id,
    status: 'open',
    reason: 'One stand came back bent.',
    photos: [],
    response: null,
    responsePhotos: [],
    respondedAt: null,
    decisionNote: null,
    resolvedAt: null,
    dueAt: '2027-01-10T12:00:00Z',
    isOverdue: false,
    createdAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: 'review-1',
    author: buildUser(),
    authorRole: 'buyer',
    stars: 5,
    text: 'Bright and quiet.',
    orderTitle: 'LED softbox pair',
    createdAt: '2027-01-04T12:00:00Z',
    ...overrides,
  };
}
