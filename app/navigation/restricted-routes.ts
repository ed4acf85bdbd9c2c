import { accountRoutes } from '@/app/account/routes';
import { legalRoutes } from '@/app/legal/routes';
import { RestrictedAccountScreen, RestrictedRouteScreen } from '@/app/moderation/restricted-screens';
import { notificationsRoutes } from '@/app/notifications/routes';
import { ordersRoutes } from '@/app/orders/routes';
import { settingsRoutes } from '@/app/settings/routes';
import { walletRoutes } from '@/app/wallet/routes';

import type { NamedRoute } from './route-definition';
import { type AppParamList, signedInRoutes } from './routes';

const PERMITTED_AREA_ROUTES = {
  ...accountRoutes,
  ...legalRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...settingsRoutes,
  ...walletRoutes,
};
const EXCLUDED_NAMES: string[] = [
  'BlockedUsers',
  'Checkout',
  'OrderPayment',
  'ItemReviews',
  'TopUp',
] satisfies (keyof AppParamList)[];

function restrictRoute(route: NamedRoute): NamedRoute {
  const isPermitted = route.name in PERMITTED_AREA_ROUTES && !EXCLUDED_NAMES.includes(route.name);
  // Without a path, a link to the screen opens the explanation of the restriction.
  return isPermitted ? route : { ...route, component: RestrictedRouteScreen, path: undefined };
}

/** The stack of a suspended or deleting account. It has every route, because permitted screens link to others. */
export const restrictedRoutes: NamedRoute[] = [
  { name: 'RestrictedAccount', component: RestrictedAccountScreen, path: '', presentation: 'cover' },
  ...signedInRoutes.map(restrictRoute),
];
