import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

/** `postId` is null while no video is on screen. */
export type ActiveVideoStore = StoreApi<{ postId: string | null }>;

/** A store instead of a value, so that scrolling renders only the videos that start or stop. */
export const ActiveVideoContext = createContext<ActiveVideoStore | null>(null);

const EMPTY_STORE = createActiveVideoStore();

export function createActiveVideoStore(): ActiveVideoStore {
  return createStore(() => ({ postId: null as string | null }));
}

/** Returns true for the first video on screen in a list of posts, and for any video outside such a list. */
export function useIsActiveVideo(postId: string): boolean {
  const store = use(ActiveVideoContext);
  return useStore(store ?? EMPTY_STORE, (state) => store === null || state.postId === postId);
}
