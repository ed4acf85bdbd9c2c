import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '@/components/error-boundary';
import { OverlayHost } from '@/components/ui/modal-layer';
import { ThemeProvider } from '@/components/ui/theme-provider';
import { startPersistingQueryCache } from '@/lib/query/persistence';
import { queryClient } from '@/lib/query/query-client';

/** Makes stale queries refetch when the app returns to the foreground. Returns the function that stops it. */
function startTrackingAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

export function AppProviders({ children }: { children: ReactNode }) {
  useEffect(() => startPersistingQueryCache(), []);
  useEffect(() => startTrackingAppFocus(), []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
            <OverlayHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
