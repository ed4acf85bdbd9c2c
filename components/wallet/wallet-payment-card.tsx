import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { useWalletQuery } from '@/hooks/use-wallet';
import type { Wallet } from '@/lib/api/generated';

function ShortfallBanner({ wallet, totalMinor }: { wallet: Wallet; totalMinor: number }) {
  const navigation = useAppNavigation();
  const formatAmount = useMoneyFormat();
  const shortfall = formatAmount(totalMinor - wallet.availableMinor);
  const topUp = wallet.pendingTransfers.find(({ kind }) => kind === 'top_up');
  if (!topUp) {
    return <Banner message={`You need ${shortfall} more. We'll take you to Top up first, then back here.`} />;
  }
  return (
    <Banner
      tone="warning"
      icon="time"
      message={`You need ${shortfall} more. Your ${formatAmount(topUp.amountMinor)} top-up is pending, and we'll notify you when it arrives.`}
      action={{
        label: 'View top-up',
        onPress: () => navigation.navigate('BankTransfer', { transferId: topUp.id }),
      }}
    />
  );
}

/** The payment method of a screen that uses `useWalletPayment`: the available balance, and what it lacks. */
export function WalletPaymentCard({ totalMinor }: { totalMinor: number }) {
  const formatAmount = useMoneyFormat();
  const { data: wallet } = useWalletQuery();
  return (
    <Card className="gap-2.5">
      <ListRow
        icon="wallet-outline"
        title="Pay from your wallet"
        subtitle={wallet && `${formatAmount(wallet.availableMinor)} available`}
        className="-my-1.5"
      />
      {wallet && wallet.availableMinor < totalMinor && (
        <ShortfallBanner wallet={wallet} totalMinor={totalMinor} />
      )}
    </Card>
  );
}
