import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getServices } from '@/lib/services';

import { accountStorage } from './account-storage';

const accountStores: { getState: () => object; reset: () => void; restore: () => Promise<void> | void }[] =
  [];

/** A store refers to a kept file by the `uri` of a `LocalFile`. */
function resolveFileUri(key: string, value: unknown): unknown {
  return key === 'uri' && typeof value === 'string' ? getServices().fileStore.resolveUri(value) : value;
}

/**
 * Creates a zustand store that belongs to the signed-in account: it survives a restart, is loaded before the
 * first screen renders, and returns to `initialState` on sign-out. Call it at module level with a unique
 * `name` and JSON state, and change the state with `setState`.
 */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => accountStorage, { reviver: resolveFileUri }),
      skipHydration: true,
    }),
  );
  accountStores.push({
    getState: store.getState,
    reset: () => void store.setState(initialState, true),
    restore: () => store.persist.rehydrate(),
  });
  return store;
}

export async function restoreAccountStores(): Promise<void> {
  await Promise.all(accountStores.map((store) => store.restore()));
}

export function resetAccountStores(): void {
  accountStores.forEach((store) => store.reset());
}

export function isMentionedInAccountStores(text: string): boolean {
  return accountStores.some((store) => JSON.stringify(store.getState()).includes(text));
}
