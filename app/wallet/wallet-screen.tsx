import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { PaginatedList } from '@/components/paginated-list';
import { hasQueryFailed, QueryErrorState } from '@/components/query-error-state';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@/components/ui/skeleton';
import { useWalletQuery } from '@/hooks/use-wallet';
import { listWalletTxnsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination, flattenPages } from '@/lib/query/pagination';

import { TxnRow } from './txn-row';
import { BalanceCard, PendingFunds } from './wallet-summary';

export function WalletScreen() {
  const walletQuery = useWalletQuery();
  const txnsQuery = useInfiniteQuery({
    ...listWalletTxnsInfiniteOptions(),
    ...cursorPagination,
    staleTime: 0,
    meta: { persist: true },
  });
  const wallet = walletQuery.data;
  const txns = flattenPages(txnsQuery.data);

  if (!wallet && hasQueryFailed(walletQuery)) {
    const refetchWallet = (): Promise<unknown> => Promise.all([walletQuery.refetch(), txnsQuery.refetch()]);
    return (
      <Screen title="Wallet">
        <QueryErrorState query={{ ...walletQuery, refetch: refetchWallet }} />
      </Screen>
    );
  }
  return (
    <Screen title="Wallet">
      <PaginatedList
        query={txnsQuery}
        onRefresh={walletQuery.refetch}
        header={
          wallet ? (
            <View className="px-4 pt-1">
              <BalanceCard wallet={wallet} />
              <PendingFunds wallet={wallet} />
            </View>
          ) : (
            <SkeletonGroup className="px-4 pt-1">
              <Skeleton shape="block" aspectRatio={2} />
            </SkeletonGroup>
          )
        }
        renderItem={(txn, index) => (
          <TxnRow txn={txn} previousTxn={txns[index - 1]} nextTxn={txns[index + 1]} />
        )}
        gutter={16}
        skeleton={<SkeletonRows count={5} className="px-4 pt-5" />}
        emptyState={
          <EmptyState
            artwork="wallet"
            title="No transactions yet"
            message="Top up to buy, rent and book. What you earn arrives here too."
          />
        }
      />
    </Screen>
  );
}
