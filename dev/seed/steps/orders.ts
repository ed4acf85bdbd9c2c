import { listListings, listLocations } from '@/lib/api/generated/sdk.gen';
import type { CatalogSummary, ListingMode, OrderKind } from '@/lib/api/generated/types.gen';

import {
  ACCEPT,
  BUYER_REVIEWS,
  CONFIRM,
  PAST_BUYERS,
  PAY,
  RECENT_ORDERS,
  type SeedOrderStep,
  SELLER_REVIEW,
} from '../content/orders';
import { mapConcurrently, type SeedContext } from '../context';
import { placeSeedOrder } from '../order-placement';

/** A listing or a location. A location has no `mode`. */
type LiveItem = CatalogSummary & { mode?: ListingMode; quantity?: number | null };

const ORDER_KINDS: Record<ListingMode, OrderKind> = { sale: 'sale', rent: 'rental', service: 'service' };
const REVIEW_ROUND_AGES = [{ days: 58 }, { days: 41 }, { days: 24 }];
/** A sale with less stock is left alone, so that it does not sell out. */
const MIN_REVIEWED_QUANTITY = 6;

export async function listLiveItems(context: SeedContext): Promise<LiveItem[]> {
  const request = { client: context.getUser('dana.mod').client, query: { limit: 50 } };
  const [listings, locations] = await Promise.all([listListings(request), listLocations(request)]);
  return [...listings.data.items, ...locations.data.items];
}

async function completeReviewedOrder(context: SeedContext, item: LiveItem, variant: number): Promise<void> {
  const buyer = PAST_BUYERS[variant % PAST_BUYERS.length]!;
  if ((await context.getUserId(buyer)) === item.ownerId) return;
  const kind = item.mode ? ORDER_KINDS[item.mode] : 'booking';
  const review = BUYER_REVIEWS[kind][variant % BUYER_REVIEWS[kind].length]!;
  const steps: SeedOrderStep[] = kind === 'sale' ? [] : [ACCEPT, PAY];
  steps.push(CONFIRM, { type: 'review', role: 'buyer', ...review });
  if (variant % 3 === 0) steps.push({ type: 'review', role: 'seller', ...SELLER_REVIEW });
  await placeSeedOrder(context, item, { buyer, steps });
}

/** Creates orders, disputes and reviews. */
export async function seedOrders(context: SeedContext): Promise<void> {
  const items = await listLiveItems(context);
  const reviewedItems = items.filter(({ quantity }) => (quantity ?? Infinity) >= MIN_REVIEWED_QUANTITY);
  for (const [roundIndex, age] of REVIEW_ROUND_AGES.entries()) {
    await context.setTimeAgo(age);
    await mapConcurrently(reviewedItems, async (item, itemIndex) => {
      // Skipping every fourth order varies the number of reviews.
      const variant = itemIndex + roundIndex;
      if (variant % 4 !== 3) await completeReviewedOrder(context, item, variant);
    });
  }

  for (const { target, age, ...order } of RECENT_ORDERS) {
    await context.setTimeAgo(age);
    const ownerId = 'locationOwner' in target ? await context.getUserId(target.locationOwner) : undefined;
    const item = items.find((candidate) =>
      'title' in target ? candidate.title === target.title : !candidate.mode && candidate.ownerId === ownerId,
    );
    // A seed of selected steps may lack the item.
    if (item) await placeSeedOrder(context, item, order);
  }
}
