import {
  findFocusedRoute,
  getPathFromState,
  type LinkingOptions,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';

import type { NamedRoute } from './route-definition';
import { signedInRoutes } from './routes';
import { getTabRoutes, TABS } from './tab-definitions';

type Screens = PathConfigMap<ParamListBase>;

function createScreens(routes: NamedRoute[]): Screens {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map(({ name, path, parse }) => [name, { path, parse }]));
}

/** `screens` places each link in the navigators; by default all of `routes` are in the root stack. */
export function createLinking(
  routes: NamedRoute[],
  screens = createScreens(routes),
): LinkingOptions<ParamListBase> {
  return {
    prefixes: ['setfolk://'],
    config: { initialRouteName: routes[0]?.name, screens },
    // A browsing screen has one path, whichever stack it is in.
    getPathFromState(state) {
      const { name = '', params } = findFocusedRoute(state) ?? {};
      const allScreens = createScreens([...signedInRoutes, ...routes]);
      if (!(name in allScreens)) return '/';
      return getPathFromState({ routes: [{ name, params }] }, { screens: allScreens });
    },
  };
}

/** A link to a browsing screen opens in the first tab, and a link to any other screen opens over the tabs. */
export function createSignedInScreens(): Screens {
  const tabScreens = TABS.map((tab, index) => {
    const routes = getTabRoutes(tab).filter((route) => index === 0 || route.presentation === 'tabRoot');
    return [tab.name, { initialRouteName: tab.rootName, screens: createScreens(routes) }];
  });
  const coveringRoutes = signedInRoutes.filter(({ presentation }) =>
    ['cover', 'modal'].includes(presentation),
  );
  return { Tabs: { screens: Object.fromEntries(tabScreens) }, ...createScreens(coveringRoutes) } as Screens;
}
