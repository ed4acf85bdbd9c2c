import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
// The automatic cleanup first yields to the event loop, in which the app's timers would update state outside act().
import '@testing-library/react-native/dont-cleanup-after-each';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { simulateRestart } from './app-state';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Metro compiles the stylesheet for the app; here compile-styles.js does.
jest.mock('@/global.css', () => ({}));
jest.mock('expo-video', () => jest.requireActual('./video-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const { cssToReactNativeRuntimeOptions } = jest.requireActual('nativewind/dist/metro/common');

configure({ asyncUtilTimeout: 10_000 });

// The cache's garbage-collection timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeAll(() => {
  // NativeWind registers ImageBackground, which prints a deprecation warning although the app does not use it.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  setupAllComponents();
  warnSpy.mockRestore();
});

beforeEach(() => {
  registerCSS(process.env.SETFOLK_TEST_CSS, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
});

afterEach(async () => {
  await simulateRestart();
  await AsyncStorage.clear();
});
