import type { Promotion } from '@/lib/api/generated';
import { getPromotionQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { queryClient } from '@/lib/query/query-client';

export function updateCachedPromotion(promotion: Promotion): void {
  queryClient.setQueryData(getPromotionQueryKey({ path: { promotionId: promotion.id } }), promotion);
  void invalidateOperations('listPromotions');
}
