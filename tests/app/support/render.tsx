import { render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/app/app-providers';
import { createApp } from '@/app/create-app';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { NavigationRoot } from '@/app/navigation/navigation-root';
import { RootNavigator } from '@/app/navigation/root-navigator';
import { type AppParamList, signedInRoutes, signedOutRoutes } from '@/app/navigation/routes';
import { RouteStack } from '@/app/navigation/stack';
import { TABS } from '@/app/navigation/tab-definitions';
import { ConfigContext } from '@/hooks/use-config';
import { CurrentAccountContext } from '@/hooks/use-current-user';
import { getAccountQueryKey, getConfigQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { initializeApp } from '@/lib/initialize-app';
import { queryClient } from '@/lib/query/query-client';
import type { Services } from '@/lib/services';

import { buildAccount, buildConfig } from './builders';
import { FakeApi } from './fake-api';
import { createTestServices, TEST_TOKENS } from './test-services';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

type RenderOptions = {
  api?: FakeApi;
  /** The signed-in account. null starts signed out. */
  account?: ReturnType<typeof buildAccount> | null;
  isOnline?: boolean;
  services?: Partial<Services>;
};

async function renderWithProviders(element: ReactElement, options: RenderOptions) {
  const { api = new FakeApi(), account = buildAccount(), isOnline = true } = options;
  const services = { ...createTestServices(api, account && TEST_TOKENS), ...options.services };
  services.connectivity.setOnline(isOnline);
  api.addDefault('GET /me', account ?? buildAccount()).addDefault('GET /config', buildConfig());
  await initializeApp(services);
  if (account) {
    queryClient.setQueryData(getAccountQueryKey(), account);
    queryClient.setQueryData(getConfigQueryKey(), buildConfig());
  }

  const view = await render(
    <PhoneSafeArea>
      <AppProviders>{element}</AppProviders>
    </PhoneSafeArea>,
  );
  return { api, services, user: userEvent.setup(), unmount: view.unmount };
}

function createInitialState(name: string, params: object | undefined, isSignedIn: boolean) {
  const route = { name, params };
  if (!isSignedIn) return { routes: name === 'Welcome' ? [route] : [{ name: 'Welcome' }, route] };
  const tab = TABS.find(({ rootName }) => rootName === name);
  if (!tab) return { routes: [{ name: 'Tabs' }, route] };
  return { routes: [{ name: 'Tabs', state: { routes: [{ name: tab.name, state: { routes: [route] } }] } }] };
}

/** Renders the whole app on the screen `name`. It is signed in, unless only signed-out users see that screen. */
export function renderScreen<Name extends keyof AppParamList>(
  name: Name,
  options: RenderOptions & { params?: AppParamList[Name] } = {},
) {
  const hasName = (route) => route.name === name;
  const isSignedOutScreen = signedOutRoutes.some(hasName) && !signedInRoutes.some(hasName);
  const { account = isSignedOutScreen ? null : buildAccount() } = options;
  const initialState = createInitialState(name, options.params, account !== null);
  return renderWithProviders(<RootNavigator initialState={initialState} />, { ...options, account });
}

/** Renders `element` as a signed-in screen, above an empty one that it can go back to. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  const EmptyScreen = () => null;
  const ElementScreen = () => element;
  const routes = [
    { name: 'Previous', component: EmptyScreen, presentation: 'cover' },
    { name: 'Component', component: ElementScreen, presentation: 'cover' },
    ...signedInRoutes,
  ];
  return renderWithProviders(
    <ConfigContext value={buildConfig()}>
      <CurrentAccountContext value={options.account ?? buildAccount()}>
        <NavigationRoot
          linking={{ prefixes: [] }}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Component' }] }}
        >
          <RouteStack routes={routes} />
        </NavigationRoot>
      </CurrentAccountContext>
    </ConfigContext>,
    options,
  );
}

function PhoneSafeArea({ children }) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

/** Starts the root component as an entry point does. It knows only what AsyncStorage and `api` tell it. */
export async function renderApp(api: FakeApi, { isOnline = true } = {}) {
  const services = createTestServices(api);
  services.connectivity.setOnline(isOnline);
  const App = createApp(services, PhoneSafeArea);
  await render(<App />);
}

export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}
