import moment from 'moment';

import {
  createOrder,
  createReview,
  decideDispute,
  getCatalogCalendar,
  getCheckout,
  openDispute,
  payOrder,
  performOrderAction,
  respondToDispute,
} from '@/lib/api/generated/sdk.gen';
import type { CatalogSummary, OrderDetail, OrderRole } from '@/lib/api/generated/types.gen';

import { createIdempotencyHeaders } from '../scripts/support/api-user';
import type { SeedOrder, SeedOrderStep } from './content/orders';
import type { SeedContext } from './context';
import type { Handle } from './people';
import { topUpWallet } from './steps/wallet';

interface OrderDates {
  startDate?: string;
  endDate?: string;
}

const BOOKING_DETAILS = { purpose: 'Short film', crewSize: 4 };

async function findFreeDates(
  context: SeedContext,
  item: CatalogSummary,
  order: SeedOrder,
): Promise<OrderDates> {
  if (item.ratePerDayMinor === null) return {};
  const { client } = context.getUser(order.buyer);
  const { data: calendar } = await getCatalogCalendar({ client, path: { itemId: item.id } });
  const unavailableDates = new Set([...calendar.blockedDates, ...calendar.bookedDates]);
  const getDate = (dayCount: number): string =>
    moment.utc(calendar.today).add(dayCount, 'days').format('YYYY-MM-DD');
  for (let offset = order.startsInDays ?? 0; ; offset++) {
    const dates = Array.from({ length: order.dayCount ?? 1 }, (_, index) => getDate(offset + index));
    if (!dates.some((date) => unavailableDates.has(date)))
      return { startDate: dates[0], endDate: dates.at(-1) };
  }
}

async function applyStep(
  context: SeedContext,
  order: OrderDetail,
  step: SeedOrderStep,
): Promise<OrderDetail> {
  const getHandle = (role: OrderRole): Handle => order[role].handle as Handle;
  const handle = getHandle('role' in step ? step.role : 'buyer');
  const headers = createIdempotencyHeaders();
  const request = { client: context.getUser(handle).client, headers, path: { orderId: order.id } };
  switch (step.type) {
    case 'act':
      return (await performOrderAction({ ...request, body: step })).data;
    case 'pay':
      await topUpWallet(context, handle, order.totalMinor);
      return (await payOrder({ ...request, body: { totalMinor: order.totalMinor } })).data;
    case 'dispute': {
      const photoKeys = step.photo ? [await context.uploadMedia(handle, step.photo)] : [];
      return (await openDispute({ ...request, body: { reason: step.reason, photoKeys } })).data;
    }
    case 'respond':
      return (await respondToDispute({ ...request, body: step })).data;
    case 'review':
      return (await createReview({ ...request, body: step })).data;
    case 'decide': {
      const { client } = context.getUser('dana.mod');
      await decideDispute({ client, headers, path: { disputeId: order.dispute!.id }, body: step });
      return order;
    }
  }
}

/** Orders `item` and takes the order's steps. Each payment has a top-up of its own, so balances do not fall. */
export async function placeSeedOrder(
  context: SeedContext,
  item: CatalogSummary,
  seedOrder: SeedOrder,
): Promise<OrderDetail> {
  const { buyer, note, deliveryAddress, steps } = seedOrder;
  const { client } = context.getUser(buyer);
  const target = { targetId: item.id, ...(await findFreeDates(context, item, seedOrder)) };
  const { kind, quote } = (await getCheckout({ client, query: target })).data;
  if (kind === 'sale') await topUpWallet(context, buyer, quote.totalMinor);

  const delivery = deliveryAddress ? { fulfillment: 'delivery' as const, deliveryAddress } : {};
  const body = { ...target, ...BOOKING_DETAILS, ...delivery, totalMinor: quote.totalMinor, note };
  let order = (await createOrder({ client, headers: createIdempotencyHeaders(), body })).data;
  for (const step of steps) order = await applyStep(context, order, step);
  return order;
}
