import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { CopyableRow } from '@/components/copyable-row';
import { showErrorToast } from '@/components/error-toast';
import { QueryScreen } from '@/components/query-screen';
import { StatusPill } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/dialogs';
import { ActionBar, Screen, ScrollBody } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useCurrentAccount } from '@/hooks/use-current-user';
import type { BankTransfer, TopUpReturnTarget } from '@/lib/api/generated';
import { cancelTopUpMutation, getBankTransferOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format/dates';
import { formatMoney, formatMoneyInput } from '@/lib/format/money';
import { refetchMoneyQueries } from '@/lib/query/money-queries';

import { BankDetailRows } from './bank-detail-rows';
import { TRANSFER_KIND_LABELS, TRANSFER_STATUS_TEXTS, TRANSFER_STATUS_TONES } from './transfer-labels';

/** `popTo` reuses the payment screen if it is still in the stack, and otherwise replaces the current screen. */
function openReturnTarget(
  navigation: ReturnType<typeof useAppNavigation>,
  { subjectType, subjectId }: TopUpReturnTarget,
): void {
  switch (subjectType) {
    case 'listing':
      return navigation.popTo('Checkout', { targetType: 'listing', targetId: subjectId });
    case 'order':
      return navigation.popTo('OrderPayment', { orderId: subjectId });
    case 'post':
      return navigation.popTo('Promote', { postId: subjectId });
    case 'project':
      return navigation.popTo('ProjectDetail', { projectId: subjectId });
    default:
      return navigation.popTo('Wallet');
  }
}

function CancelTopUpButton({ transferId }: { transferId: string }) {
  const cancellation = useMutation({
    ...cancelTopUpMutation(),
    onError: showErrorToast,
    onSettled: refetchMoneyQueries,
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Cancel this top-up?',
      message: "Only cancel if you haven't sent the money. Its reference will stop working.",
      confirmLabel: 'Cancel top-up',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ path: { transferId } });
  }

  return (
    <Button
      label="Cancel top-up"
      variant="secondary"
      isLoading={cancellation.isPending}
      onPress={() => void confirmCancellation()}
      className="flex-1"
    />
  );
}

function TransferActions({ transfer: { id, kind, status, returnTo } }: { transfer: BankTransfer }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const isActive = useCurrentAccount().status === 'active';
  return (
    <ActionBar>
      {kind === 'top_up' && status === 'pending' && <CancelTopUpButton transferId={id} />}
      {returnTo && status === 'confirmed' && isActive ? (
        <Button
          label="Continue to checkout"
          variant="accent"
          onPress={() => openReturnTarget(navigation, returnTo)}
          className="flex-1"
        />
      ) : (
        <Button label="Done" onPress={goBack} className="flex-1" />
      )}
    </ActionBar>
  );
}

function TransferContent({ transfer }: { transfer: BankTransfer }) {
  const currency = useCurrency();
  const { kind, status, amountMinor, reference, instructions, bankDetails, resolvedAt } = transfer;
  const { label, message } = TRANSFER_STATUS_TEXTS[kind][status];
  const amount = formatMoney(amountMinor, currency);
  return (
    <Screen
      title={TRANSFER_KIND_LABELS[kind]}
      actions={<StatusPill label={label} tone={TRANSFER_STATUS_TONES[status]} />}
      footer={<TransferActions transfer={transfer} />}
    >
      <ScrollBody onRefresh={refetchMoneyQueries}>
        <View className="items-center gap-1.5 px-4 py-5">
          <Text variant="display" isTabular>
            {amount}
          </Text>
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        </View>
        {status === 'rejected' && (
          <Banner tone="danger" title="From Setfolk" message={transfer.decisionNote} />
        )}
        {status === 'pending' && instructions ? (
          <Card className="gap-3">
            <CopyableRow label="Reference" value={reference} />
            <CopyableRow label="Amount" value={amount} copiedText={formatMoneyInput(amountMinor, currency)} />
            <CopyableRow label="Bank details" value={instructions} />
          </Card>
        ) : (
          <Card>
            <SummaryRow label="Reference" value={reference} />
            <SummaryRow label="Requested" value={formatDateTime(transfer.createdAt)} />
            {resolvedAt && <SummaryRow label={label} value={formatDateTime(resolvedAt)} />}
          </Card>
        )}
        {bankDetails && (
          <Card className="gap-3">
            <BankDetailRows details={bankDetails} />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function BankTransferScreen({ route }: ScreenProps<'BankTransfer'>) {
  const transferQuery = useQuery({
    ...getBankTransferOptions({ path: route.params }),
    staleTime: 0,
    meta: { persist: true },
  });
  return (
    <QueryScreen title="Transfer" query={transferQuery} notFoundTitle="This transfer isn't available">
      {(transfer) => <TransferContent transfer={transfer} />}
    </QueryScreen>
  );
}
