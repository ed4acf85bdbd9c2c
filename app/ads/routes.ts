import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { CreateAdScreen, EditAdScreen } from './ad-editor-screens';

export type AdsParamList = {
  CreateAd: undefined;
  EditAd: { adId: string };
};

export const adsRoutes: RouteDefinitions<AdsParamList> = {
  CreateAd: { component: CreateAdScreen, path: 'admin/ads/new', presentation: 'modal' },
  EditAd: { component: EditAdScreen, path: 'admin/ads/:adId', presentation: 'modal' },
};
