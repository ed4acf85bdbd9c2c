import { randomUUID } from 'expo-crypto';

import { restoreQueryCache } from '@/lib/query/persistence';
import { queryClient } from '@/lib/query/query-client';
import { getServices, type Tokens } from '@/lib/services';
import { clearAccountStorage } from '@/lib/storage/account-storage';
import {
  isMentionedInAccountStores,
  resetAccountStores,
  restoreAccountStores,
} from '@/lib/storage/account-store';

import { getSession, useSessionStore } from './session-store';

async function clearAccountData(): Promise<void> {
  queryClient.clear();
  resetAccountStores();
  await Promise.all([clearAccountStorage(), getServices().fileStore.releaseUnusedFiles(() => false)]);
}

/** Loads the tokens, cache and drafts of the previous run. Makes no network request. */
export async function restoreSession(): Promise<void> {
  try {
    const tokens = await getServices().tokenStore.load();
    if (tokens) {
      useSessionStore.setState({ session: { ...tokens, id: randomUUID() } });
      await Promise.all([restoreQueryCache(), restoreAccountStores()]);
      await getServices().fileStore.releaseUnusedFiles(isMentionedInAccountStores);
    }
  } catch (error) {
    console.warn('Restoring the session failed', error);
  } finally {
    useSessionStore.setState({ isRestored: true });
  }
}

export async function startSession({ accessToken, refreshToken }: Tokens): Promise<void> {
  // The previous account's data remains if the app was killed while signing out.
  await clearAccountData();
  await getServices().tokenStore.save({ accessToken, refreshToken });
  useSessionStore.setState({ session: { accessToken, refreshToken, id: randomUUID() } });
}

/** Replaces the tokens of the current session. Does nothing when signed out. */
export async function updateSessionTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  const session = getSession();
  if (!session) return;
  useSessionStore.setState({ session: { ...session, accessToken, refreshToken } });
  await getServices().tokenStore.save({ accessToken, refreshToken });
}

/** Signs out on this device and deletes everything stored for the account. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  await Promise.all([getServices().tokenStore.clear(), clearAccountData()]);
}
