import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { CancellationNote } from '@/app/orders/cancellation-note';
import { showErrorToast } from '@/components/error-toast';
import { Button } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { WalletPaymentCard } from '@/components/wallet/wallet-payment-card';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { useWalletPayment } from '@/hooks/use-wallet';
import { hasErrorCode } from '@/lib/api/api-error';
import { payProjectOrders } from '@/lib/api/generated';
import { getWalletOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { pluralize } from '@/lib/format/counts';

import type { OwnProject } from '../project-queries';

/** Shows what is due, and pays every accepted order at once after a review. */
export function PaymentBar({ project }: { project: OwnProject }) {
  const formatAmount = useMoneyFormat();
  const payFromWallet = useWalletPayment({ subjectType: 'project', subjectId: project.id });
  const [isReviewing, setIsReviewing] = useState(false);
  const [isAwaitingTopUp, setIsAwaitingTopUp] = useState(false);
  const isFocused = useIsFocused();
  const { data: wallet } = useQuery({ ...getWalletOptions(), enabled: isAwaitingTopUp });
  const confirmedTotalRef = useRef<number>(null);
  const orders = project.workspace.orders.map((link) => link.order);
  const acceptedOrders = orders.filter((order) => order.status === 'accepted');
  const unpaidCount = acceptedOrders.length + orders.filter((order) => order.status === 'requested').length;
  const { toPayMinor } = project.workspace.budget;
  const payment = useMutation({
    mutationFn(totalMinor: number) {
      const request = { path: { projectId: project.id }, body: { totalMinor } };
      // With the order ids, a later payment of the same total is not taken for a repeat.
      const payload = { totalMinor, orderIds: acceptedOrders.map((order) => order.id) };
      return payFromWallet(payload, (headers) => payProjectOrders({ ...request, headers }));
    },
    onSuccess: (_, totalMinor) => showToast(`You paid ${formatAmount(totalMinor)}.`),
    onError(error) {
      // `payFromWallet` rejects with `cancelled` after it opens Top up.
      setIsAwaitingTopUp(hasErrorCode(error, 'cancelled'));
      showErrorToast(error);
    },
  });

  if (isAwaitingTopUp && isFocused && wallet && wallet.availableMinor >= toPayMinor) openReview();

  function openReview(): void {
    setIsAwaitingTopUp(false);
    setIsReviewing(true);
  }

  function confirmPayment(): void {
    confirmedTotalRef.current = toPayMinor;
    setIsReviewing(false);
  }

  /** Runs once the sheet has gone, because a short balance opens Top up. */
  function payIfConfirmed(): void {
    if (confirmedTotalRef.current !== null) payment.mutate(confirmedTotalRef.current);
    confirmedTotalRef.current = null;
  }

  return (
    <ActionBar>
      <View className="flex-1 justify-center">
        <Text variant="cardTitle" isTabular>
          {formatAmount(toPayMinor)}
        </Text>
        <Text variant="caption" tone="muted">
          {`${acceptedOrders.length} of ${pluralize(unpaidCount, 'booking')} accepted`}
        </Text>
      </View>
      <Button
        label="Pay accepted"
        variant="accent"
        isLoading={payment.isPending}
        onPress={openReview}
        className="flex-1"
      />
      <Sheet
        title="Pay accepted bookings"
        isOpen={isReviewing}
        onClose={() => setIsReviewing(false)}
        onDismissed={payIfConfirmed}
        footer={
          <Button
            label={`Pay ${formatAmount(toPayMinor)}`}
            variant="accent"
            onPress={confirmPayment}
            className="flex-1"
          />
        }
      >
        <View>
          {acceptedOrders.map((order) => (
            <View key={order.id} className="pb-2">
              <SummaryRow label={order.title} value={formatAmount(order.totalMinor)} />
              <CancellationNote terms={order} />
            </View>
          ))}
          <SummaryRow label="Total, fees included" value={formatAmount(toPayMinor)} isTotal />
        </View>
        <WalletPaymentCard totalMinor={toPayMinor} />
      </Sheet>
    </ActionBar>
  );
}
