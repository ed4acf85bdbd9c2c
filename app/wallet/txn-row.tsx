import { clsx } from 'clsx';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useCurrentAccount } from '@/hooks/use-current-user';
import type { WalletTxn, WalletTxnType } from '@/lib/api/generated';
import { formatDaySeparator } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';

import { formatHistoryPeriod } from './history-periods';

const TXN_TYPES: Record<WalletTxnType, { icon: IconName; label: string }> = {
  topup: { icon: 'add', label: 'Top-up' },
  payment: { icon: 'bag-outline', label: 'Payment' },
  payout_hold: { icon: 'lock-closed-outline', label: 'Held for a dispute' },
  release: { icon: 'arrow-down', label: 'Paid out' },
  refund: { icon: 'return-up-back', label: 'Refund' },
  withdraw: { icon: 'arrow-up', label: 'Withdrawal' },
  promotion: { icon: 'trending-up', label: 'Promotion' },
};

/** Returns undefined when the user cannot open the transaction's subject. */
function useSubjectLink({ subjectType, subjectId }: WalletTxn): (() => void) | undefined {
  const navigation = useAppNavigation();
  const isActive = useCurrentAccount().status === 'active';
  switch (subjectType) {
    case 'order':
      return () => navigation.push('OrderDetail', { orderId: subjectId });
    case 'top_up':
    case 'withdrawal':
      return () => navigation.push('BankTransfer', { transferId: subjectId });
    default:
      return isActive ? () => navigation.push('Promotions') : undefined;
  }
}

type TxnRowProps = { txn: WalletTxn; previousTxn: WalletTxn | undefined; nextTxn: WalletTxn | undefined };

/** The rows of one period join into a card under the period's heading. */
export function TxnRow({ txn, previousTxn, nextTxn }: TxnRowProps) {
  const currency = useCurrency();
  const openSubject = useSubjectLink(txn);
  const { icon, label } = TXN_TYPES[txn.type];
  const day = formatDaySeparator(txn.createdAt);
  const period = formatHistoryPeriod(txn.createdAt);
  const isFirst = !previousTxn || formatHistoryPeriod(previousTxn.createdAt) !== period;
  const isLast = !nextTxn || formatHistoryPeriod(nextTxn.createdAt) !== period;
  return (
    <View>
      {isFirst && <SectionHeader title={period} className="pb-2.5 pt-5" />}
      <View
        className={clsx(
          'border-x border-border bg-surface',
          isFirst && 'rounded-t-card border-t pt-1.5',
          isLast && 'rounded-b-card border-b pb-1.5',
        )}
      >
        <ListRow
          icon={icon}
          title={txn.title}
          subtitle={txn.title === label ? day : `${label} · ${day}`}
          trailing={
            <Text weight="bold" tone={txn.amountMinor > 0 ? 'success' : 'default'} isTabular>
              {formatMoney(txn.amountMinor, currency, { isSigned: true })}
            </Text>
          }
          onPress={openSubject}
          hasChevron={false}
          className="px-3.5"
        />
      </View>
    </View>
  );
}
