import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { type FeedPlacement, recordAdImpression, recordPromotionImpression } from '@/lib/api/generated';

import type { FeedItem } from './feed-items';

type ViewabilityHandler = (change: { viewableItems: { item: FeedItem }[] }) => void;

function sendImpression(placement: FeedPlacement): Promise<unknown> {
  const body = { offerToken: placement.offerToken };
  return placement.type === 'ad'
    ? recordAdImpression({ path: { adId: placement.ad.id }, body })
    : recordPromotionImpression({ path: { promotionId: placement.promotionId }, body });
}

function sendNewImpressions(items: FeedItem[], reportedTokens: Set<string>): void {
  for (const item of items) {
    if (item.type === 'post' || reportedTokens.has(item.offerToken)) continue;
    reportedTokens.add(item.offerToken);
    sendImpression(item).catch(() => reportedTokens.delete(item.offerToken));
  }
}

/**
 * Reports each promoted post and ad once it is on screen. A failed report is retried when it next is.
 * A list also reports viewable items while another screen covers it, so those wait for the focus.
 */
export function useImpressionReporter(): ViewabilityHandler {
  const navigation = useNavigation();
  const [reportedTokens] = useState(() => new Set<string>());
  const viewableItemsRef = useRef<FeedItem[]>([]);
  useFocusEffect(
    useCallback(() => sendNewImpressions(viewableItemsRef.current, reportedTokens), [reportedTokens]),
  );
  return ({ viewableItems }) => {
    viewableItemsRef.current = viewableItems.map(({ item }) => item);
    if (navigation.isFocused()) sendNewImpressions(viewableItemsRef.current, reportedTokens);
  };
}
