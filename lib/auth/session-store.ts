import { create } from 'zustand';

import type { Tokens } from '@/lib/services';

/** `id` stays the same across token refreshes and changes with every sign-in. */
export type Session = Tokens & { id: string };

type SessionState = { isRestored: boolean; session: Session | null };

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}
