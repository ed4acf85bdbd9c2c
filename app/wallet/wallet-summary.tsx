import { View } from 'react-native';

import { Note } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, GradientCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { useMoneyFormat } from '@/hooks/use-money-format';
import type { Wallet } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/format/dates';

import { TRANSFER_KIND_LABELS } from './transfer-labels';

export function BalanceCard({ wallet }: { wallet: Wallet }) {
  const navigation = useAppNavigation();
  const formatAmount = useMoneyFormat();
  const canTopUp = useCurrentAccount().status === 'active';
  return (
    <GradientCard className="gap-1">
      <Text variant="label" weight="medium" tone="muted">
        Balance
      </Text>
      <Text variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit testID="wallet-balance">
        {formatAmount(wallet.balanceMinor)}
      </Text>
      {wallet.availableMinor < wallet.balanceMinor && (
        <Note icon="checkmark-circle" message={`${formatAmount(wallet.availableMinor)} available now`} />
      )}
      {wallet.incomingMinor > 0 && (
        <Note
          icon="lock-closed"
          message={`${formatAmount(wallet.incomingMinor)} on its way from open orders`}
        />
      )}
      <View className="mt-3.5 flex-row gap-2">
        {canTopUp && (
          <Button
            label="Top up"
            variant="accent"
            size="medium"
            onPress={() => navigation.navigate('TopUp')}
            className="flex-1"
          />
        )}
        <Button
          label="Withdraw"
          variant="onPhoto"
          size="medium"
          onPress={() => navigation.navigate('Withdraw')}
          className="flex-1"
        />
      </View>
    </GradientCard>
  );
}

/** Transfers that await the bank, and payouts that cannot be spent yet. */
export function PendingFunds({ wallet: { pendingTransfers, heldFunds } }: { wallet: Wallet }) {
  const navigation = useAppNavigation();
  const formatAmount = useMoneyFormat();
  if (pendingTransfers.length === 0 && heldFunds.length === 0) return null;
  return (
    <>
      <SectionHeader title="Pending" className="pb-2.5 pt-5" />
      <Card isPadded={false} className="py-1.5">
        {pendingTransfers.map(({ id, kind, reference, amountMinor }) => (
          <ListRow
            key={id}
            icon="time-outline"
            title={TRANSFER_KIND_LABELS[kind]}
            subtitle={kind === 'top_up' ? `Reference ${reference}` : 'Waiting to be sent'}
            value={formatAmount(amountMinor)}
            onPress={() => navigation.push('BankTransfer', { transferId: id })}
            className="px-3.5"
          />
        ))}
        {heldFunds.map(({ orderId, title, availableAt, amountMinor }) => (
          <ListRow
            key={orderId}
            icon="lock-closed-outline"
            title={title}
            subtitle={`Available on ${formatDateTime(availableAt)}`}
            value={formatAmount(amountMinor)}
            onPress={() => navigation.push('OrderDetail', { orderId })}
            className="px-3.5"
          />
        ))}
      </Card>
    </>
  );
}
