import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { ClientConfig, Currency } from '@/lib/api/generated';
import { getConfigOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** Provided above the signed-in screens. */
export const ConfigContext = createContext<ClientConfig | null>(null);

export function useConfigQuery(): UseQueryResult<ClientConfig> {
  return useQuery({ ...getConfigOptions(), meta: { persist: 'always' } });
}

/** Returns the deployment's currency, support address and socket URL. */
export function useConfig(): ClientConfig {
  const config = use(ConfigContext);
  if (!config) throw new Error('useConfig() was called outside the signed-in screens');
  return config;
}

export function useCurrency(): Currency {
  return useConfig().currency;
}
