import type { NavigatorScreenParams, ParamListBase, RouteProp } from '@react-navigation/native';

import { type AccountParamList, accountRoutes } from '@/app/account/routes';
import { type AdsParamList, adsRoutes } from '@/app/ads/routes';
import { type AuthParamList, authRoutes } from '@/app/auth/routes';
import { type CastingParamList, castingRoutes } from '@/app/casting/routes';
import { type ChatParamList, chatRoutes } from '@/app/chat/routes';
import { type FeedParamList, feedRoutes } from '@/app/feed/routes';
import { type GroupsParamList, groupsRoutes } from '@/app/groups/routes';
import { type LegalParamList, legalRoutes } from '@/app/legal/routes';
import { type LocationsParamList, locationsRoutes } from '@/app/locations/routes';
import { type MarketParamList, marketRoutes } from '@/app/market/routes';
import { type ModerationParamList, moderationRoutes } from '@/app/moderation/routes';
import { type NotificationsParamList, notificationsRoutes } from '@/app/notifications/routes';
import { type OnboardingParamList, onboardingRoutes } from '@/app/onboarding/routes';
import { type OrdersParamList, ordersRoutes } from '@/app/orders/routes';
import { type PostsParamList, postsRoutes } from '@/app/posts/routes';
import { type ProfileParamList, profileRoutes } from '@/app/profile/routes';
import { type ProjectsParamList, projectsRoutes } from '@/app/projects/routes';
import { type PromotionsParamList, promotionsRoutes } from '@/app/promotions/routes';
import { type ReelsParamList, reelsRoutes } from '@/app/reels/routes';
import { type SearchParamList, searchRoutes } from '@/app/search/routes';
import { type SettingsParamList, settingsRoutes } from '@/app/settings/routes';
import { type StoriesParamList, storiesRoutes } from '@/app/stories/routes';
import { type WalletParamList, walletRoutes } from '@/app/wallet/routes';

import { listRoutes } from './route-definition';

export type AppParamList = { Tabs: NavigatorScreenParams<ParamListBase> | undefined } & AccountParamList &
  AdsParamList &
  AuthParamList &
  CastingParamList &
  ChatParamList &
  FeedParamList &
  GroupsParamList &
  LegalParamList &
  LocationsParamList &
  MarketParamList &
  ModerationParamList &
  NotificationsParamList &
  OnboardingParamList &
  OrdersParamList &
  PostsParamList &
  ProfileParamList &
  ProjectsParamList &
  PromotionsParamList &
  ReelsParamList &
  SearchParamList &
  SettingsParamList &
  StoriesParamList &
  WalletParamList;

/** The props of a screen component: `function PostDetailScreen({ route }: ScreenProps<'PostDetail'>)`. */
export type ScreenProps<Name extends keyof AppParamList> = { route: RouteProp<AppParamList, Name> };

declare global {
  // React Navigation reads the param list from this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}

export const signedOutRoutes = listRoutes({ ...authRoutes, ...legalRoutes });

export const onboardingStageRoutes = listRoutes({ ...onboardingRoutes, ...accountRoutes });

export const signedInRoutes = listRoutes({
  ...accountRoutes,
  ...adsRoutes,
  ...castingRoutes,
  ...chatRoutes,
  ...feedRoutes,
  ...groupsRoutes,
  ...legalRoutes,
  ...locationsRoutes,
  ...marketRoutes,
  ...moderationRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...postsRoutes,
  ...profileRoutes,
  ...projectsRoutes,
  ...promotionsRoutes,
  ...reelsRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...storiesRoutes,
  ...walletRoutes,
});
