import { usePrefetchQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/api-error';
import type { TopUpReturnTarget, Wallet } from '@/lib/api/generated';
import { getWalletOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { sendPayment } from '@/lib/api/payment-keys';
import { refetchMoneyQueries } from '@/lib/query/money-queries';

import { useAppNavigation } from './use-app-navigation';
import type { SendIdempotently } from './use-idempotency-key';

export function useWalletQuery(): UseQueryResult<Wallet> {
  return useQuery({ ...getWalletOptions(), staleTime: 0, meta: { persist: true } });
}

/** Starts loading the balance, which would otherwise wait for the price that it is compared with. */
export function usePrefetchWallet(): void {
  usePrefetchQuery(getWalletOptions());
}

/**
 * Like `sendPayment`, for a purchase. When the balance is short, it opens Top up with the shortfall and rejects
 * with `cancelled`, which forms and `showErrorToast` do not show. A top-up that is confirmed later leads back to
 * `returnTo`.
 *
 * @example
 * const payFromWallet = useWalletPayment({ subjectType: 'post', subjectId: postId });
 * const { data } = await payFromWallet(body, (headers) => createPromotion({ body, headers }));
 */
export function useWalletPayment(returnTo: TopUpReturnTarget): SendIdempotently {
  const navigation = useAppNavigation();

  return async (payload, sendRequest) => {
    try {
      return await sendPayment({ scope: returnTo.subjectId, payload }, sendRequest);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'insufficient_balance')) throw error;
      navigation.navigate('TopUp', { amountMinor: Number(error.fields.shortfallMinor), ...returnTo });
      throw new ApiError('cancelled', `The payment needs a top-up: ${error.message}`);
    } finally {
      void refetchMoneyQueries();
    }
  };
}
