import type { TimelineStep } from '@/components/ui/timeline';
import type { Order, OrderEvent, OrderRole, OrderStatus, OrderStep } from '@/lib/api/generated';
import { formatDate, formatDateTime } from '@/lib/format/dates';

import { getDispatchLabel, ORDER_STATUSES } from './order-labels';

const UNSUCCESSFUL_STATUSES: OrderStatus[] = ['declined', 'cancelled', 'refunded'];

const EVENT_REASONS: Partial<Record<OrderEvent, string>> = {
  decline_overlap: 'The dates went to another booking',
  void: 'It can no longer go ahead',
  expire: 'The deadline passed',
  resolve_for_buyer: 'Decided for the buyer',
  resolve_for_seller: 'Decided for the seller',
};

/** `viewerRole` is null for a moderator. */
type TimelineContext = { order: Order; viewerRole: OrderRole | null };

function getPartyName(role: OrderRole, { order, viewerRole }: TimelineContext): string {
  return role === viewerRole ? 'you' : order[role].displayName;
}

function describePastStep(step: OrderStep, occurredAt: string, context: TimelineContext): string {
  const { event, actorRole, status, note } = step;
  const parts = [formatDateTime(occurredAt), event && EVENT_REASONS[event]];
  if (actorRole && event === 'cancel') parts.push(`Cancelled by ${getPartyName(actorRole, context)}`);
  if (actorRole && event === 'open_dispute') parts.push(`Opened by ${getPartyName(actorRole, context)}`);
  if (status === 'in_progress' && context.order.endDate)
    parts.push(`Until ${formatDate(context.order.endDate)}`);
  const summary = parts.filter(Boolean).join(' · ');
  return note ? `${summary}\n“${note}”` : summary;
}

function describeFutureStep({ status, dueAt }: OrderStep, context: TimelineContext): string | undefined {
  const { startDate } = context.order;
  if (status === 'in_progress' && startDate) return `Starts on ${formatDate(startDate)}`;
  if (status === 'paid' && !dueAt) return 'Once the request is accepted';
  if (status !== 'completed') return dueAt ? `Due by ${formatDateTime(dueAt)}` : undefined;
  const confirmation = context.viewerRole === 'buyer' ? 'When you confirm' : 'When the buyer confirms';
  return dueAt ? `${confirmation}, or on ${formatDateTime(dueAt)}` : confirmation;
}

function getLatestStepState(status: OrderStatus): TimelineStep['state'] {
  if (UNSUCCESSFUL_STATUSES.includes(status)) return 'failed';
  return status === 'completed' ? 'done' : 'current';
}

export function createTimelineSteps(steps: OrderStep[], context: TimelineContext): TimelineStep[] {
  const latestIndex = steps.filter((step) => step.occurredAt !== null).length - 1;
  return steps.map((step, index) => {
    const isDispatch = step.status === 'in_progress' && context.order.startDate === null;
    const title = isDispatch ? getDispatchLabel(context.order) : ORDER_STATUSES[step.status].label;
    if (step.occurredAt === null)
      return { title, detail: describeFutureStep(step, context), state: 'upcoming' };
    return {
      title,
      detail: describePastStep(step, step.occurredAt, context),
      state: index === latestIndex ? getLatestStepState(step.status) : 'done',
    };
  });
}
