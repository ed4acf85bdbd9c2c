import type { InitialState } from '@react-navigation/native';

import { AccountLoadingScreen } from '@/app/auth/account-loading-screen';
import { SignedInHosts } from '@/app/signed-in-hosts';
import { ConfigContext, useConfigQuery } from '@/hooks/use-config';
import { CurrentAccountContext, hasProfile, useAccountQuery } from '@/hooks/use-current-user';
import { useSessionStore } from '@/lib/auth/session-store';

import { createLinking, createSignedInScreens } from './linking';
import { NavigationRoot } from './navigation-root';
import { restrictedRoutes } from './restricted-routes';
import type { NamedRoute } from './route-definition';
import { onboardingStageRoutes, signedInRoutes, signedOutRoutes } from './routes';
import { RouteStack } from './stack';
import { TabNavigator } from './tab-navigator';

// Browsing screens are in the root stack too, so that a screen that covers the tabs can open them.
const mainRoutes: NamedRoute[] = [
  { name: 'Tabs', component: TabNavigator, presentation: 'cover' },
  ...signedInRoutes.filter((route) => route.presentation !== 'tabRoot'),
];

const mainLinking = createLinking(mainRoutes, createSignedInScreens());
const restrictedLinking = createLinking(restrictedRoutes);
const onboardingLinking = createLinking(onboardingStageRoutes);
const signedOutLinking = createLinking(signedOutRoutes);

type RootNavigatorProps = { initialState?: InitialState };

function SignedInNavigator({ initialState }: RootNavigatorProps) {
  const accountQuery = useAccountQuery();
  const configQuery = useConfigQuery();

  if (!accountQuery.data) return <AccountLoadingScreen query={accountQuery} />;
  if (!configQuery.data) return <AccountLoadingScreen query={configQuery} />;
  if (!hasProfile(accountQuery.data)) {
    return (
      <NavigationRoot linking={onboardingLinking}>
        <RouteStack routes={onboardingStageRoutes} />
      </NavigationRoot>
    );
  }
  return (
    <ConfigContext value={configQuery.data}>
      <CurrentAccountContext value={accountQuery.data}>
        {accountQuery.data.status === 'active' ? (
          <NavigationRoot key="main" linking={mainLinking} initialState={initialState}>
            <RouteStack routes={mainRoutes} />
            <SignedInHosts />
          </NavigationRoot>
        ) : (
          <NavigationRoot key="restricted" linking={restrictedLinking} initialState={initialState}>
            <RouteStack routes={restrictedRoutes} />
          </NavigationRoot>
        )}
      </CurrentAccountContext>
    </ConfigContext>
  );
}

/** Shows the signed-out screens, onboarding, the tabs or the restricted screens, following the session and the account. */
export function RootNavigator({ initialState }: RootNavigatorProps) {
  const sessionId = useSessionStore((state) => state.session?.id);

  if (sessionId) return <SignedInNavigator key={sessionId} initialState={initialState} />;
  return (
    <NavigationRoot linking={signedOutLinking} initialState={initialState}>
      <RouteStack routes={signedOutRoutes} />
    </NavigationRoot>
  );
}
