import type { StatusTone } from '@/components/ui/badge';
import type { Order, OrderKind, OrderStatus, OrderSummary, UserSummary } from '@/lib/api/generated';
import { formatDateRange } from '@/lib/format/dates';

export const ORDER_STATUSES: Record<OrderStatus, { label: string; tone: StatusTone }> = {
  requested: { label: 'Requested', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'accent' },
  paid: { label: 'Paid', tone: 'success' },
  in_progress: { label: 'In progress', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  disputed: { label: 'Disputed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
  declined: { label: 'Declined', tone: 'muted' },
};

const KIND_LABELS: Record<OrderKind, string> = {
  sale: 'Sale',
  rental: 'Rental',
  booking: 'Location',
  service: 'Service',
};

type OrderTerms = { kind: OrderKind; startDate?: string | null; endDate?: string | null };

/** "Rental · 9–11 Jun". */
export function formatOrderTerms({ kind, startDate, endDate }: OrderTerms): string {
  return startDate && endDate
    ? `${KIND_LABELS[kind]} · ${formatDateRange({ startDate, endDate })}`
    : KIND_LABELS[kind];
}

export function getCounterpart(order: OrderSummary): UserSummary {
  return order.role === 'buyer' ? order.seller : order.buyer;
}

/** What the seller of an undated order does once it is paid. */
export function getDispatchLabel({ kind, fulfillment }: Order): string {
  if (kind === 'service') return 'Delivered';
  return fulfillment === 'delivery' ? 'Sent' : 'Handed over';
}
