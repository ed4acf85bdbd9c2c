import type { ButtonVariant } from '@/components/ui/button';
import type { FormatAmount } from '@/hooks/use-money-format';
import type { OrderAction, OrderStatusAction, OrderSummary } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/format/dates';

import { getCounterpart, getDispatchLabel } from './order-labels';

const COMMITTING_ACTIONS: OrderAction[] = [
  'accept',
  'pay',
  'dispatch',
  'confirm_receipt',
  'respond_to_dispute',
  'review',
];
const ACTIONS_BY_PRIORITY: OrderAction[] = [...COMMITTING_ACTIONS, 'decline', 'open_dispute', 'cancel'];

/** Returns the actions that the server allows, the most prominent first. */
export function sortActions(order: OrderSummary): OrderAction[] {
  return ACTIONS_BY_PRIORITY.filter((action) => order.actions.includes(action));
}

export function getActionVariant(action: OrderAction): ButtonVariant {
  return COMMITTING_ACTIONS.includes(action) ? 'accent' : 'secondary';
}

export function getActionLabel(action: OrderAction, order: OrderSummary): string {
  const labels: Record<OrderAction, string> = {
    accept: 'Accept',
    decline: 'Decline',
    pay: 'Pay now',
    dispatch: `Mark ${getDispatchLabel(order).toLowerCase()}`,
    confirm_receipt: 'Confirm received',
    cancel: order.status === 'requested' ? 'Cancel request' : 'Cancel order',
    open_dispute: 'Open dispute',
    respond_to_dispute: 'Respond',
    review: 'Write a review',
  };
  return labels[action];
}

export type ActionPrompt = {
  title: string;
  /** Says what happens to the money. */
  message: string;
  /** The label of the optional note. Without it the prompt asks for none. */
  noteLabel?: string;
  isDestructive?: boolean;
  successMessage: string;
};

function describeCancellation(order: OrderSummary, total: string): string {
  if (order.status !== 'paid') return "Nothing has been paid, so no money moves. This can't be undone.";
  return order.role === 'buyer'
    ? `${total}, including the fee, goes back to your wallet now.`
    : `${order.buyer.displayName} gets the full ${total} back, and you aren't paid.`;
}

export function createActionPrompt(
  action: OrderStatusAction,
  order: OrderSummary,
  formatAmount: FormatAmount,
): ActionPrompt {
  const name = getCounterpart(order).displayName;
  const amount = formatAmount(order.amountMinor);
  switch (action) {
    case 'accept':
      return {
        title: 'Accept this request?',
        message: `${name} is asked to pay, and you receive ${amount} when the order is completed.${
          order.startDate ? ' The dates are reserved, and other requests for them are declined.' : ''
        }`,
        noteLabel: 'Note (optional)',
        successMessage: 'Request accepted.',
      };
    case 'decline':
      return {
        title: 'Decline this request?',
        message: `${name} is told, and isn't charged.`,
        noteLabel: 'Reason (optional)',
        isDestructive: true,
        successMessage: 'Request declined.',
      };
    case 'dispatch':
      return {
        title: `Mark as ${getDispatchLabel(order).toLowerCase()}?`,
        message: `You receive ${amount} when ${name} confirms, or after 14 days.`,
        noteLabel: order.fulfillment === 'delivery' ? 'Tracking number (optional)' : 'Note (optional)',
        successMessage: `${name} has been told.`,
      };
    case 'confirm_receipt':
      return {
        title: 'Is everything as agreed?',
        message: `This completes the order and releases ${amount} to ${name}. ${
          order.disputeWindowEndsAt
            ? `You can still open a dispute until ${formatDateTime(order.disputeWindowEndsAt)}.`
            : "You can't open a dispute afterwards."
        }`,
        successMessage: 'Order completed.',
      };
    case 'cancel':
      return {
        title: order.status === 'requested' ? 'Cancel this request?' : 'Cancel this order?',
        message: describeCancellation(order, formatAmount(order.totalMinor)),
        noteLabel: 'Reason (optional)',
        isDestructive: true,
        successMessage: order.status === 'paid' ? 'Cancelled and refunded.' : 'Cancelled.',
      };
  }
}
