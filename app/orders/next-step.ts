import type { OrderSummary } from '@/lib/api/generated';

import { getCounterpart, getDispatchLabel } from './order-labels';

/** Says whose turn it is, or returns null when the order waits for neither party. */
export function describeNextStep(order: OrderSummary): string | null {
  const name = getCounterpart(order).displayName;
  const isBuyer = order.role === 'buyer';
  const isUndated = order.startDate === null;
  switch (order.status) {
    case 'requested':
      return isBuyer ? `Waiting for ${name} to answer` : 'Accept or decline this request';
    case 'accepted':
      return isBuyer ? 'Pay to confirm your order' : `Waiting for ${name} to pay`;
    case 'paid':
      if (!isUndated) return null;
      return isBuyer
        ? `${name} is preparing your order`
        : `Mark it once it's ${getDispatchLabel(order).toLowerCase()}`;
    case 'in_progress':
      if (!isUndated) return null;
      return isBuyer ? 'Confirm once you have it' : `Waiting for ${name} to confirm`;
    case 'disputed':
      return order.needsAction ? 'Give your side of the dispute' : 'A moderator is reviewing the dispute';
    default:
      return null;
  }
}
