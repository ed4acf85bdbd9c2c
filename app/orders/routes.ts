import type { RouteDefinitions } from '@/app/navigation/route-definition';
import type { ProjectLink } from '@/hooks/use-project-link';

import { CheckoutScreen } from './checkout-screen';
import { DisputeFormScreen } from './dispute-form-screen';
import { ItemReviewsScreen } from './item-reviews-screen';
import { OrderDetailScreen } from './order-detail-screen';
import { OrderPaymentScreen } from './order-payment-screen';
import { OrdersScreen } from './orders-screen';
import { ReviewFormScreen } from './review-form-screen';

export type OrdersParamList = {
  Orders: undefined;
  OrderDetail: { orderId: string };
  Checkout: ProjectLink & {
    targetType: 'listing' | 'location';
    targetId: string;
    startDate?: string;
    endDate?: string;
  };
  OrderPayment: { orderId: string };
  DisputeForm: { orderId: string };
  ReviewForm: { orderId: string };
  ItemReviews: { itemId: string };
};

export const ordersRoutes: RouteDefinitions<OrdersParamList> = {
  Orders: { component: OrdersScreen, path: 'orders', presentation: 'browse' },
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId', presentation: 'cover' },
  Checkout: { component: CheckoutScreen, path: 'checkout/:targetType/:targetId', presentation: 'cover' },
  OrderPayment: { component: OrderPaymentScreen, path: 'orders/:orderId/payment', presentation: 'cover' },
  DisputeForm: { component: DisputeFormScreen, path: 'orders/:orderId/dispute', presentation: 'cover' },
  ReviewForm: { component: ReviewFormScreen, path: 'orders/:orderId/review', presentation: 'cover' },
  ItemReviews: { component: ItemReviewsScreen, path: 'reviews/:itemId', presentation: 'browse' },
};
