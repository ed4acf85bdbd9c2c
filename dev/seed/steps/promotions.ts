import {
  createAd,
  createPost,
  createPromotion,
  listFeed,
  recordAdImpression,
  recordAdTap,
  recordPromotionImpression,
  setAdPaused,
} from '@/lib/api/generated/sdk.gen';

import { createIdempotencyHeaders } from '../../scripts/support/api-user';
import { ADS, PROMOTIONS, type SeedAd, type SeedPromotion } from '../content/promotions';
import { mapConcurrently, type SeedContext } from '../context';
import { ESTABLISHED_HANDLES, type Handle } from '../people';
import { topUpWallet } from './wallet';

const MODERATOR_HANDLE = 'dana.mod';
const HISTORY_DAY_COUNT = 8;

async function seedAd(
  context: SeedContext,
  { image, startDay, endDay, isPaused, ...fields }: SeedAd,
): Promise<void> {
  const { client } = context.getUser(MODERATOR_HANDLE);
  const body = {
    ...fields,
    imageKey: await context.uploadMedia(MODERATOR_HANDLE, image),
    startDate: context.getDateFromToday(startDay),
    endDate: endDay === undefined ? null : context.getDateFromToday(endDay),
  };
  const { data: ad } = await createAd({ client, body });
  if (isPaused) await setAdPaused({ client, path: { adId: ad.id }, body: { isPaused } });
}

async function seedPromotion(
  context: SeedContext,
  { author, caption, image, terms }: SeedPromotion,
): Promise<void> {
  const { client } = context.getUser(author);
  const mediaKeys = [await context.uploadMedia(author, image)];
  const { data: post } = await createPost({ client, body: { kind: 'post', caption, mediaKeys } });
  await topUpWallet(context, author, terms.budgetMinor);
  await createPromotion({
    client,
    path: { postId: post.id },
    headers: createIdempotencyHeaders(),
    body: terms,
  });
}

async function browseFeed(context: SeedContext, handle: Handle, tapsAds: boolean): Promise<void> {
  const { client } = context.getUser(handle);
  const { data: page } = await listFeed({ client, query: { limit: 50 } });
  for (const placement of page.placements) {
    const request = { client, body: { offerToken: placement.offerToken } };
    if (placement.type === 'promotion') {
      await recordPromotionImpression({ ...request, path: { promotionId: placement.promotionId } });
    } else {
      await (tapsAds ? recordAdTap : recordAdImpression)({ ...request, path: { adId: placement.ad.id } });
    }
  }
}

/** Creates ads and promotions, and the past days' views of them. Nobody has seen them today. */
export async function seedPromotions(context: SeedContext): Promise<void> {
  await mapConcurrently(ADS, (ad) => seedAd(context, ad));
  for (let ageDays = HISTORY_DAY_COUNT; ageDays >= 1; ageDays -= 1) {
    // An hour earlier for each day of age keeps a day's views clear of the boundary between two promotion days.
    await context.setTimeAgo({ days: ageDays, hours: ageDays });
    const promotions = PROMOTIONS.filter((promotion) => promotion.ageDays === ageDays);
    await mapConcurrently(promotions, (promotion) => seedPromotion(context, promotion));
    const viewers = ESTABLISHED_HANDLES.filter((_, index) => (index * ageDays + index * index) % 7 < 3);
    await mapConcurrently(viewers, (handle, index) => browseFeed(context, handle, index === 0));
  }
}
