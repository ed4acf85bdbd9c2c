import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStore } from '@/lib/services';

const TOKENS_KEY = 'setfolk.tokens';
// The iOS Keychain survives an uninstall and AsyncStorage does not, so a missing marker means a reinstall.
const INSTALL_MARKER_KEY = 'install-marker';

export const secureTokenStore: TokenStore = {
  async load() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(TOKENS_KEY);
      return null;
    }
    const json = await SecureStore.getItemAsync(TOKENS_KEY);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },

  async save(tokens) {
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
