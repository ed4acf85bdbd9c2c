import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { OrderDetail } from '@/lib/api/generated';
import { getOrderOptions, getOrderQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { refetchMoneyQueries } from '@/lib/query/money-queries';
import { queryClient } from '@/lib/query/query-client';

export function useOrderQuery(orderId: string): UseQueryResult<OrderDetail> {
  return useQuery({ ...getOrderOptions({ path: { orderId } }), staleTime: 0, meta: { persist: true } });
}

/** Shows the server's answer to a change at once, and refetches the money, stock and dates that it can affect. */
export function applyOrderChange(order: OrderDetail): void {
  queryClient.setQueryData(getOrderQueryKey({ path: { orderId: order.id } }), order);
  void refetchMoneyQueries();
  void invalidateOperations('getListing', 'listListings', 'listOwnListings', 'getLocation');
}
