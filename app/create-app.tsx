import '@/global.css';

import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppFonts } from '@/components/ui/fonts';
import { useSessionStore } from '@/lib/auth/session-store';
import { initializeApp } from '@/lib/initialize-app';
import type { Services } from '@/lib/services';

import { AppProviders } from './app-providers';
import { RootNavigator } from './navigation/root-navigator';

/** Builds the root component. `SafeArea` provides the safe-area insets, which a browser does not have. */
export function createApp(
  services: Services,
  SafeArea: ComponentType<{ children: ReactNode }> = SafeAreaProvider,
): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  void initializeApp(services);

  return function App() {
    const areFontsLoaded = useAppFonts();
    const isSessionRestored = useSessionStore((state) => state.isRestored);
    const isReady = areFontsLoaded && isSessionRestored;

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <SafeArea>
        <AppProviders>
          <RootNavigator />
        </AppProviders>
      </SafeArea>
    );
  };
}
