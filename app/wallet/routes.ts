import type { RouteDefinitions } from '@/app/navigation/route-definition';
import type { TopUpReturnTarget } from '@/lib/api/generated';

import { BankTransferScreen } from './bank-transfer-screen';
import { TopUpScreen } from './top-up-screen';
import { WalletScreen } from './wallet-screen';
import { WithdrawScreen } from './withdraw-screen';

export type WalletParamList = {
  Wallet: undefined;
  /** A payment passes its shortfall and its subject. */
  TopUp: ({ amountMinor?: number } & Partial<TopUpReturnTarget>) | undefined;
  Withdraw: undefined;
  BankTransfer: { transferId: string };
};

export const walletRoutes: RouteDefinitions<WalletParamList> = {
  Wallet: { component: WalletScreen, path: 'wallet', presentation: 'browse' },
  TopUp: {
    component: TopUpScreen,
    path: 'wallet/top-up',
    parse: { amountMinor: Number },
    presentation: 'cover',
  },
  Withdraw: { component: WithdrawScreen, path: 'wallet/withdraw', presentation: 'cover' },
  BankTransfer: {
    component: BankTransferScreen,
    path: 'wallet/transfers/:transferId',
    presentation: 'cover',
  },
};
