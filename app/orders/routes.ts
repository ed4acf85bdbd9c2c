import type { RouteDefinitions } from '@/app/navigation/route-definition';

export type OrdersParamList = {
  Orders: undefined;
  OrderDetail: { orderId: string };
  Checkout: { targetType: 'listing' | 'location'; targetId: string; startDate?: string; endDate?: string };
};

export const ordersRoutes: RouteDefinitions<OrdersParamList> = {};
