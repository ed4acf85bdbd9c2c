import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { CopyableRow } from '@/components/copyable-row';
import { CaseCard } from '@/components/moderation/case-card';
import { DecisionButtons } from '@/components/moderation/decision-buttons';
import type { Decision } from '@/components/moderation/decision-sheet';
import { QueueList } from '@/components/moderation/queue-list';
import { StatusPill } from '@/components/ui/badge';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { Text } from '@/components/ui/text';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { decideTransfer, type PendingTransfer } from '@/lib/api/generated';
import { listPendingTransfersInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { BankDetailRows } from './bank-detail-rows';
import { TRANSFER_KIND_LABELS } from './transfer-labels';

type DecisionText = Pick<Decision, 'label' | 'title' | 'message' | 'successMessage'>;

function getDecisionTexts(
  { kind, reference, user }: PendingTransfer,
  amount: string,
): { refusal: DecisionText; confirmation: DecisionText } {
  if (kind === 'top_up') {
    return {
      refusal: {
        label: 'Reject',
        title: 'Reject this top-up?',
        message: `Nothing is added to the wallet. ${user.displayName} reads your note.`,
        successMessage: 'Top-up rejected.',
      },
      confirmation: {
        label: 'Mark received',
        title: `Has ${amount} arrived?`,
        message: `Check the bank statement for ${reference}. ${user.displayName} can spend it at once, and this can't be undone.`,
        successMessage: 'Top-up confirmed.',
      },
    };
  }
  return {
    refusal: {
      label: 'Return',
      title: 'Return this withdrawal?',
      message: `${amount} goes back to the wallet. ${user.displayName} reads your note.`,
      successMessage: 'Withdrawal returned.',
    },
    confirmation: {
      label: 'Mark paid',
      title: `Have you sent ${amount}?`,
      message: `Send the bank transfer to ${user.displayName} first. This can't be undone.`,
      successMessage: 'Withdrawal marked as paid.',
    },
  };
}

function TransferCase({ transfer }: { transfer: PendingTransfer }) {
  const sendIdempotently = useIdempotencyKey();
  const amount = useMoneyFormat()(transfer.amountMinor);
  const { refusal, confirmation } = getDecisionTexts(transfer, amount);

  function submitDecision(isConfirmed: boolean, note: string): Promise<unknown> {
    const request = { path: { transferId: transfer.id }, body: { isConfirmed, note } };
    return sendIdempotently(request, (headers) => decideTransfer({ ...request, headers }));
  }

  const tone = transfer.kind === 'top_up' ? 'info' : 'accent';
  return (
    <CaseCard
      user={transfer.user}
      openedAt={transfer.createdAt}
      badges={<StatusPill label={TRANSFER_KIND_LABELS[transfer.kind]} tone={tone} />}
    >
      <Text variant="detailTitle" isTabular>
        {amount}
      </Text>
      <CopyableRow label="Reference" value={transfer.reference} />
      {transfer.bankDetails && <BankDetailRows details={transfer.bankDetails} />}
      <DecisionButtons
        decisions={[
          {
            ...refusal,
            variant: 'danger',
            isNoteRequired: true,
            submit: (note) => submitDecision(false, note),
          },
          { ...confirmation, variant: 'primary', submit: (note) => submitDecision(true, note) },
        ]}
      />
    </CaseCard>
  );
}

/** The Transfers tab of the Admin Queue. */
export function TransferQueue() {
  const [reference, setReference] = useState('');
  const transfersQuery = useInfiniteQuery({
    ...listPendingTransfersInfiniteOptions({ query: { reference } }),
    ...cursorPagination,
  });
  return (
    <>
      <DebouncedSearchField
        label="Search by reference"
        query={reference}
        onQueryChange={setReference}
        className="mx-4 mb-1 mt-3"
      />
      <QueueList
        query={transfersQuery}
        renderItem={(transfer) => <TransferCase transfer={transfer} />}
        emptyMessage={
          reference
            ? 'No pending transfer has that reference.'
            : 'Top-ups to confirm and withdrawals to pay appear here.'
        }
      />
    </>
  );
}
