import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createApp } from '@/app/create-app';

import { createBrowserServices } from './stand-ins/browser-services';
import { ignoreInterruptedPlayback } from './stand-ins/browser-playback';
import { adaptHistoryToMetro } from './stand-ins/metro-history';
import { TestLoginBar } from './stand-ins/test-login-bar';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function PhoneSafeArea({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const services = createBrowserServices();
adaptHistoryToMetro();
ignoreInterruptedPlayback();
const App = createApp(services, PhoneSafeArea);

function Preview() {
  return (
    <View className="mx-auto w-full max-w-[480px] flex-1">
      <App />
      <TestLoginBar height={PHONE_INSETS.top} />
    </View>
  );
}

registerRootComponent(Preview);
