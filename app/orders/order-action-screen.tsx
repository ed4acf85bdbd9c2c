import { type ReactNode, useState } from 'react';

import { QueryScreen } from '@/components/query-screen';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { OrderAction, OrderDetail } from '@/lib/api/generated';

import { OrderItemRow } from './order-item-row';
import { formatOrderTerms, getCounterpart } from './order-labels';
import { applyOrderChange, useOrderQuery } from './order-queries';

type OrderActionScreenProps = {
  orderId: string;
  title: string;
  /** The form opens if the order allows one of these. */
  actions: OrderAction[];
  unavailableTitle: string;
  /** Returns the Screen. */
  children: (order: OrderDetail) => ReactNode;
};

function ActionGate({ order, ...props }: Omit<OrderActionScreenProps, 'orderId'> & { order: OrderDetail }) {
  const navigation = useAppNavigation();
  const isAllowed = props.actions.some((action) => order.actions.includes(action));
  // An open form stays, with its input, when the order changes; the server then refuses it with a reason.
  const [initialOrder] = useState(isAllowed ? order : null);
  const formOrder = initialOrder ?? (isAllowed ? order : null);
  if (formOrder) return props.children(formOrder);
  return (
    <Screen title={props.title}>
      <EmptyState
        icon="receipt-outline"
        title={props.unavailableTitle}
        action={{
          label: 'View order',
          onPress: () => navigation.popTo('OrderDetail', { orderId: order.id }),
        }}
      />
    </Screen>
  );
}

/** Loads the order for the form of one of its actions. */
export function OrderActionScreen({ orderId, ...props }: OrderActionScreenProps) {
  return (
    <QueryScreen
      title={props.title}
      query={useOrderQuery(orderId)}
      notFoundTitle="This order isn't available"
    >
      {(order) => <ActionGate key={order.id} order={order} {...props} />}
    </QueryScreen>
  );
}

/** Returns the function that leaves an action's form for the changed order. */
export function useOpenChangedOrder(): (order: OrderDetail) => void {
  const navigation = useAppNavigation();
  return (order) => {
    applyOrderChange(order);
    navigation.popTo('OrderDetail', { orderId: order.id });
  };
}

export function OrderSubjectCard({ order }: { order: OrderDetail }) {
  return (
    <Card>
      <OrderItemRow item={order} subtitle={formatOrderTerms(order)} counterpart={getCounterpart(order)} />
    </Card>
  );
}
