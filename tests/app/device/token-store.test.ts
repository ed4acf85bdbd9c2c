import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStore } from '@/lib/device/token-store';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

test('saved tokens load again', async () => {
  await secureTokenStore.save(TOKENS);

  expect(await secureTokenStore.load()).toEqual(TOKENS);
});

test('a reinstall starts signed out although the keychain kept the tokens', async () => {
  await secureTokenStore.save(TOKENS);

  await AsyncStorage.clear();

  expect(await secureTokenStore.load()).toBeNull();
});
