import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type PromotionsParamList = {
  Promote: { postId: string };
  Promotions: undefined;
};

export const promotionsRoutes: RouteDefinitions<PromotionsParamList> = {};
