import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSession } from '@/lib/auth/session-store';

const KEY_PREFIX = 'account:';

/** Storage for the signed-in account. It is emptied on sign-out and ignores writes that arrive after it. */
export const accountStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(KEY_PREFIX + key),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(KEY_PREFIX + key),
  async setItem(key: string, value: string): Promise<void> {
    if (getSession()) await AsyncStorage.setItem(KEY_PREFIX + key, value);
  },
};

export async function clearAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
