import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { hasQueryFailed } from '@/components/query-error-state';
import { Banner } from '@/components/ui/banner';
import { Spinner } from '@/components/ui/progress';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getOutstandingFundsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** Says what delays the erasure of the account. `settledMessage` is shown when nothing does. */
export function OutstandingFundsBanners({ settledMessage }: { settledMessage: string }) {
  const { navigate } = useAppNavigation();
  const fundsQuery = useQuery({ ...getOutstandingFundsOptions(), staleTime: 0 });

  if (!fundsQuery.data) {
    if (!hasQueryFailed(fundsQuery)) return <Spinner accessibilityLabel="Checking your orders and wallet" />;
    const action = { label: 'Retry', onPress: () => void fundsQuery.refetch() };
    return <Banner tone="warning" message="We couldn't check your orders and wallet." action={action} />;
  }
  const { hasActivePromotions, hasOpenOrders, hasWalletFunds } = fundsQuery.data;
  // The unspent budget of a promotion returns to the wallet.
  const hasMoney = hasWalletFunds || hasActivePromotions;
  if (!hasOpenOrders && !hasMoney) return <Banner message={settledMessage} />;
  return (
    <View className="gap-2">
      {hasOpenOrders && (
        <Banner
          tone="warning"
          icon="receipt-outline"
          title="A paid order is still open"
          message="Erasure waits until it's finished and can no longer be disputed."
          action={{ label: 'View orders', onPress: () => navigate('Orders') }}
        />
      )}
      {hasMoney && (
        <Banner
          tone="warning"
          icon="wallet-outline"
          title="You still have money with us"
          message="Erasure waits until you've withdrawn it and no bank transfer is pending."
          action={{ label: 'View wallet', onPress: () => navigate('Wallet') }}
        />
      )}
    </View>
  );
}
