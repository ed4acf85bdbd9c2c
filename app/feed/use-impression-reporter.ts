import { useState } from 'react';

import { type FeedPlacement, recordAdImpression, recordPromotionImpression } from '@/lib/api/generated';

import type { FeedItem } from './feed-items';

type ViewabilityHandler = (change: { viewableItems: { item: FeedItem }[] }) => void;

function sendImpression(placement: FeedPlacement): Promise<unknown> {
  const body = { offerToken: placement.offerToken };
  return placement.type === 'ad'
    ? recordAdImpression({ path: { adId: placement.ad.id }, body })
    : recordPromotionImpression({ path: { promotionId: placement.promotionId }, body });
}

/** Reports each promoted post and ad once it is on screen. A failed report is retried when it next is. */
export function useImpressionReporter(): ViewabilityHandler {
  const [reportedTokens] = useState(() => new Set<string>());
  return ({ viewableItems }) => {
    for (const { item } of viewableItems) {
      if (item.type === 'post' || reportedTokens.has(item.offerToken)) continue;
      reportedTokens.add(item.offerToken);
      sendImpression(item).catch(() => reportedTokens.delete(item.offerToken));
    }
  };
}
