import { Note } from '@/components/ui/banner';
import { useTimeLeft } from '@/hooks/use-time-left';
import type { Order } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/format/dates';

/** Tells the buyer whether a payment can be cancelled. */
export function CancellationNote({ terms }: { terms: Pick<Order, 'kind' | 'freeCancellationEndsAt'> }) {
  const { kind, freeCancellationEndsAt } = terms;
  const hasTimeLeft = useTimeLeft(freeCancellationEndsAt) !== null;

  function getMessage(): string {
    if (kind === 'sale') return "Cancel for a full refund until it's on its way to you.";
    if (!freeCancellationEndsAt)
      return "Once paid, only the seller can cancel. You're refunded if they don't deliver.";
    if (!hasTimeLeft) return 'This starts within 72 hours, so only the seller can cancel it once paid.';
    return `Cancel for a full refund until ${formatDateTime(freeCancellationEndsAt)}.`;
  }

  return <Note icon="arrow-undo-outline" message={getMessage()} />;
}
