import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';

import { TABS } from './tab-definitions';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** A tab's root exists in that tab's stack only, so navigating to it from elsewhere arrives here. */
export function handleUnhandledAction(action: NavigationAction): void {
  const { name, params } = (action.payload ?? {}) as { name?: string; params?: object };
  const tab = TABS.find(({ rootName }) => rootName === name);
  if (!tab) {
    console.error(`No navigator handled the action ${JSON.stringify(action)}`);
    return;
  }
  navigationRef.dispatch(
    CommonActions.navigate(
      'Tabs',
      { screen: tab.name, params: { screen: name, params, pop: true } },
      { pop: true },
    ),
  );
}
