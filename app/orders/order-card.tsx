import { View } from 'react-native';

import { StatusPill } from '@/components/ui/badge';
import { Note } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { useTimeLeft } from '@/hooks/use-time-left';
import type { OrderSummary } from '@/lib/api/generated';

import { describeNextStep } from './next-step';
import { OrderActionButtons } from './order-action-buttons';
import { sortActions } from './order-actions';
import { OrderItemRow } from './order-item-row';
import { formatOrderTerms, getCounterpart, ORDER_STATUSES } from './order-labels';

function RequestSummary({ order: { purpose, crewSize, note } }: { order: OrderSummary }) {
  return (
    <>
      {purpose ? <Text weight="semibold">{`${purpose} · ${crewSize} crew`}</Text> : null}
      {note ? <Text tone="muted" numberOfLines={3}>{`“${note}”`}</Text> : null}
    </>
  );
}

/** An order in a list, with its countdown and the action that it waits for. */
export function OrderCard({ order }: { order: OrderSummary }) {
  const navigation = useAppNavigation();
  const formatAmount = useMoneyFormat();
  const nextStep = describeNextStep(order);
  const timeLeft = useTimeLeft(nextStep ? order.deadlineAt : null);
  const isAnswerable = order.actions.includes('accept');
  const hasQuickAction = order.needsAction || order.actions.includes('review');
  const actions = hasQuickAction ? sortActions(order).slice(0, isAnswerable ? 2 : 1) : [];
  return (
    <Card className="gap-2.5" testID="order-card">
      <OrderItemRow
        item={order}
        subtitle={formatOrderTerms(order)}
        counterpart={getCounterpart(order)}
        onPress={() => navigation.push('OrderDetail', { orderId: order.id })}
      >
        <View className="flex-row items-center justify-between gap-2 pt-0.5">
          <StatusPill {...ORDER_STATUSES[order.status]} />
          <Text weight="bold" isTabular>
            {formatAmount(order.role === 'buyer' ? order.totalMinor : order.amountMinor)}
          </Text>
        </View>
      </OrderItemRow>
      {isAnswerable && <RequestSummary order={order} />}
      {nextStep && (
        <Note
          icon="time-outline"
          tone={order.needsAction ? 'warning' : 'muted'}
          message={timeLeft ? `${nextStep} · ${timeLeft}` : nextStep}
        />
      )}
      {actions.length > 0 && (
        <OrderActionButtons order={order} actions={actions} size="medium" isProminent={order.needsAction} />
      )}
    </Card>
  );
}
