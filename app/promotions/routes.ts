import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { PromoteScreen } from './promote-screen';
import { PromotionDetailScreen } from './promotion-detail-screen';
import { PromotionPostPickerScreen } from './promotion-post-picker-screen';
import { PromotionsScreen } from './promotions-screen';

export type PromotionsParamList = {
  Promote: { postId: string };
  Promotions: undefined;
  PromotionPostPicker: undefined;
  PromotionDetail: { promotionId: string };
};

export const promotionsRoutes: RouteDefinitions<PromotionsParamList> = {
  Promote: { component: PromoteScreen, path: 'posts/:postId/promote', presentation: 'cover' },
  Promotions: { component: PromotionsScreen, path: 'promotions', presentation: 'browse' },
  PromotionPostPicker: {
    component: PromotionPostPickerScreen,
    path: 'promotions/new',
    presentation: 'browse',
  },
  PromotionDetail: {
    component: PromotionDetailScreen,
    path: 'promotions/:promotionId',
    presentation: 'cover',
  },
};
