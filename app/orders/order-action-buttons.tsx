import { useState } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { OrderAction, OrderSummary } from '@/lib/api/generated';

import { type OrderActionRequest, OrderActionSheet } from './order-action-sheet';
import { getActionLabel, getActionVariant } from './order-actions';

type OrderActionButtonsProps = Pick<ButtonProps, 'size' | 'className'> & {
  order: OrderSummary;
  /** The first is placed on the right. */
  actions: OrderAction[];
  /** False draws a committing action as a secondary button. */
  isProminent?: boolean;
};

export function OrderActionButtons({
  order,
  actions,
  isProminent = true,
  size,
  className,
}: OrderActionButtonsProps) {
  const navigation = useAppNavigation();
  // The order itself is kept, so that a list that recycles this row cannot redirect the action to another order.
  const [request, setRequest] = useState<OrderActionRequest | null>(null);

  function startAction(action: OrderAction): void {
    const params = { orderId: order.id };
    switch (action) {
      case 'pay':
        return navigation.navigate('OrderPayment', params);
      case 'open_dispute':
      case 'respond_to_dispute':
        return navigation.navigate('DisputeForm', params);
      case 'review':
        return navigation.navigate('ReviewForm', params);
      default:
        return setRequest({ order, action });
    }
  }

  return (
    <View className={className}>
      <View className="flex-row gap-2">
        {[...actions].reverse().map((action) => (
          <Button
            key={action}
            label={getActionLabel(action, order)}
            variant={isProminent ? getActionVariant(action) : 'secondary'}
            size={size}
            onPress={() => startAction(action)}
            className="shrink grow"
          />
        ))}
      </View>
      {request && <OrderActionSheet {...request} onDismissed={() => setRequest(null)} />}
    </View>
  );
}
