import { buildPost } from '../posts/builders';
import { buildCurrentUser } from '../support/builders';

export const ownPost = buildPost({ author: buildCurrentUser() });

export function buildPromotion(overrides = {}) {
  return {
    id: 'promotion-1',
    post: ownPost,
    status: 'active',
    endReason: null,
    budgetMinor: 1000,
    spentMinor: 42,
    refundedMinor: 0,
    impressionPriceMinor: 1,
    days: 3,
    roles: [],
    city: null,
    impressionCount: 42,
    dailyImpressionCounts: [12, 30, 0],
    viewerCount: 35,
    startsAt: '2027-06-09T12:00:00Z',
    endsAt: '2027-06-12T12:00:00Z',
    ...overrides,
  };
}

export function buildEstimate(overrides = {}) {
  return {
    audienceCount: 120,
    maxViewerCount: 120,
    maxImpressionCount: 840,
    maxSpendMinor: 840,
    impressionPriceMinor: 1,
    activePromotionId: null,
    ...overrides,
  };
}
