import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { CaseCard, CaseUserRow } from '@/components/moderation/case-card';
import { DecisionButtons } from '@/components/moderation/decision-buttons';
import type { Decision } from '@/components/moderation/decision-sheet';
import { QueueList } from '@/components/moderation/queue-list';
import { StatusPill } from '@/components/ui/badge';
import { Divider, TextAction } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Timeline } from '@/components/ui/timeline';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { decideDispute, type DisputeCase, type OrderRole } from '@/lib/api/generated';
import { listOpenDisputesInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/format/dates';
import { cursorPagination } from '@/lib/query/pagination';

import { DisputeStatements } from './dispute-card';
import { listOrderFacts, OrderFact } from './order-detail-cards';
import { OrderItemRow } from './order-item-row';
import { formatOrderTerms } from './order-labels';
import { createTimelineSteps } from './order-timeline';

function useDisputeDecisions({ id, order }: DisputeCase): Decision[] {
  const formatAmount = useMoneyFormat();
  const sendIdempotently = useIdempotencyKey();

  function submitDecision(inFavorOf: OrderRole, note: string): Promise<unknown> {
    const request = { path: { disputeId: id }, body: { inFavorOf, note } };
    return sendIdempotently(request, (headers) => decideDispute({ ...request, headers }));
  }

  return [
    {
      label: 'Refund buyer',
      title: `Refund ${order.buyer.displayName}?`,
      message: `${formatAmount(order.totalMinor)}, including the fee, goes back to the buyer. Both parties read your note.`,
      isNoteRequired: true,
      successMessage: 'The buyer is refunded.',
      submit: (note) => submitDecision('buyer', note),
    },
    {
      label: 'Pay seller',
      title: `Pay ${order.seller.displayName}?`,
      message: `The order is completed and ${formatAmount(order.amountMinor)} goes to the seller. Both parties read your note.`,
      isNoteRequired: true,
      successMessage: 'The seller is paid.',
      submit: (note) => submitDecision('seller', note),
    },
  ];
}

function DisputeCaseCard({ dispute }: { dispute: DisputeCase }) {
  const { order } = dispute;
  const formatAmount = useMoneyFormat();
  const decisions = useDisputeDecisions(dispute);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const [opener, respondent] =
    dispute.openerId === order.buyerId ? [order.buyer, order.seller] : [order.seller, order.buyer];
  return (
    <CaseCard
      user={opener}
      openedAt={dispute.createdAt}
      badges={
        <StatusPill
          label={dispute.isOverdue ? 'Overdue' : `Due ${formatDateTime(dispute.dueAt)}`}
          tone={dispute.isOverdue ? 'danger' : 'warning'}
        />
      }
    >
      <CaseUserRow user={respondent} />
      <OrderItemRow
        item={order}
        subtitle={`${formatOrderTerms(order)} · ${formatAmount(order.totalMinor)}`}
        trailing={<TextAction label="History" onPress={() => setIsHistoryOpen(true)} />}
      />
      <Divider />
      <DisputeStatements dispute={dispute} order={order} />
      <DecisionButtons decisions={decisions} />
      <Sheet isOpen={isHistoryOpen} title="Order history" onClose={() => setIsHistoryOpen(false)}>
        <Timeline steps={createTimelineSteps(dispute.timeline, { order, viewerRole: null })} />
        {listOrderFacts(order).map((fact) => (
          <OrderFact key={fact.label} {...fact} />
        ))}
      </Sheet>
    </CaseCard>
  );
}

/** The Disputes tab of the Admin Queue. */
export function DisputeQueue() {
  const disputesQuery = useInfiniteQuery({ ...listOpenDisputesInfiniteOptions(), ...cursorPagination });
  return (
    <QueueList
      query={disputesQuery}
      renderItem={(dispute) => <DisputeCaseCard dispute={dispute} />}
      emptyMessage="Disputed orders appear here, the oldest first."
    />
  );
}
