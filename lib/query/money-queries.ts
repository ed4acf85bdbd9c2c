import { invalidateOperations } from './cache-updates';

/** Refetches every query that shows a balance, a transfer or an order. */
export function refetchMoneyQueries(): Promise<void> {
  return invalidateOperations(
    'getWallet',
    'listWalletTxns',
    'getBankTransfer',
    'getOrder',
    'listOrders',
    'getOrderCounts',
    'listOrderCalendar',
    'getLocationAddress',
    'getProject',
  );
}
