import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '@/lib/services';

export function createDeviceConnectivity(): Connectivity {
  // NetInfo otherwise polls a third-party URL for isInternetReachable, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // isConnected is null until the first reading, which must not block requests.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
      // iOS does not report a change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
