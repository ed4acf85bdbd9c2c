import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Account, UserSummary } from '@/lib/api/generated';
import { getAccountOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const SUSPENSION_POLL_INTERVAL_MS = 15_000;

export type CurrentAccount = Account & { profile: UserSummary };

/** Provided above the signed-in screens. Unlike the query, it keeps its value while they unmount on sign-out. */
export const CurrentAccountContext = createContext<CurrentAccount | null>(null);

export function hasProfile(account: Account): account is CurrentAccount {
  return account.profile !== null;
}

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({
    ...getAccountOptions(),
    // The server refuses a suspended user's socket, so no event reports the restoration.
    refetchInterval: ({ state }) => state.data?.status === 'suspended' && SUSPENSION_POLL_INTERVAL_MS,
    meta: { persist: 'always' },
  });
}

/** Returns the signed-in account: its email, status, moderator role and city. */
export function useCurrentAccount(): CurrentAccount {
  const account = use(CurrentAccountContext);
  if (!account) throw new Error('useCurrentAccount() was called outside the signed-in screens');
  return account;
}

export function useCurrentUser(): UserSummary {
  return useCurrentAccount().profile;
}
