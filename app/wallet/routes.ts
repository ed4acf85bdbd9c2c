import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type WalletParamList = {
  Wallet: undefined;
  TopUp: { amountMinor?: number } | undefined;
};

export const walletRoutes: RouteDefinitions<WalletParamList> = {};
