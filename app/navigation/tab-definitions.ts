import type { IconName } from '@/components/ui/icon';

import type { NamedRoute } from './route-definition';
import { signedInRoutes } from './routes';

export const TABS = [
  { name: 'FeedTab', rootName: 'Feed', label: 'Feed', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'SearchTab', rootName: 'Search', label: 'Search', icon: 'search-outline', selectedIcon: 'search' },
  {
    name: 'MarketTab',
    rootName: 'Market',
    label: 'Market',
    icon: 'storefront-outline',
    selectedIcon: 'storefront',
  },
  {
    name: 'ProfileTab',
    rootName: 'OwnProfile',
    label: 'Profile',
    icon: 'person-outline',
    selectedIcon: 'person',
  },
] as const satisfies {
  name: string;
  rootName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}[];

export type TabDefinition = (typeof TABS)[number];

/** Returns the routes of a tab's stack: its root, then every browsing screen. */
export function getTabRoutes(tab: TabDefinition): NamedRoute[] {
  return [
    ...signedInRoutes.filter((route) => route.name === tab.rootName),
    ...signedInRoutes.filter((route) => route.presentation === 'browse'),
  ];
}
