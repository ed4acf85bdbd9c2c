import type { ScreenProps } from '@/app/navigation/routes';
import { QueryScreen } from '@/components/query-screen';
import { StatusPill } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ActionBar, Screen, ScrollBody } from '@/components/ui/screen';
import { Timeline } from '@/components/ui/timeline';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { useTimeLeft } from '@/hooks/use-time-left';
import type { OrderDetail } from '@/lib/api/generated';
import { refetchMoneyQueries } from '@/lib/query/money-queries';

import { BookingAddressCard } from './booking-address-card';
import { CancellationNote } from './cancellation-note';
import { DisputeCard } from './dispute-card';
import { describeNextStep } from './next-step';
import { OrderActionButtons } from './order-action-buttons';
import { sortActions } from './order-actions';
import { OrderFactsCard, OrderPriceCard, OrderReviewCards } from './order-detail-cards';
import { OrderItemRow } from './order-item-row';
import { formatOrderTerms, getCounterpart, ORDER_STATUSES } from './order-labels';
import { useOrderQuery } from './order-queries';
import { createTimelineSteps } from './order-timeline';

const FOOTER_ACTION_COUNT = 2;

/** A suspended or deleting user can open neither the item nor a chat. */
function ItemCard({ order }: { order: OrderDetail }) {
  const navigation = useAppNavigation();
  const isActive = useCurrentAccount().status === 'active';
  const counterpart = getCounterpart(order);

  function openItem(): void {
    if (order.targetType === 'listing') navigation.push('ListingDetail', { listingId: order.targetId });
    else navigation.push('LocationDetail', { locationId: order.targetId });
  }

  return (
    <Card>
      <OrderItemRow
        item={order}
        subtitle={formatOrderTerms(order)}
        counterpart={counterpart}
        onPress={isActive ? openItem : undefined}
        trailing={
          isActive && (
            <IconButton
              icon="chatbubble-outline"
              accessibilityLabel={`Message ${counterpart.displayName}`}
              onPress={() => navigation.navigate('Thread', { userId: counterpart.id })}
            />
          )
        }
      />
    </Card>
  );
}

function NextStepBanner({ order }: { order: OrderDetail }) {
  const nextStep = describeNextStep(order);
  const timeLeft = useTimeLeft(order.deadlineAt);
  if (!nextStep || !timeLeft) return null;
  return (
    <Banner tone={order.needsAction ? 'warning' : 'info'} icon="time" title={nextStep} message={timeLeft} />
  );
}

function OrderContent({ order }: { order: OrderDetail }) {
  const actions = sortActions(order);
  const footerActions = actions.slice(0, FOOTER_ACTION_COUNT);
  const otherActions = actions.slice(FOOTER_ACTION_COUNT);
  return (
    <Screen
      title="Order"
      actions={<StatusPill {...ORDER_STATUSES[order.status]} />}
      footer={
        footerActions.length > 0 && (
          <ActionBar>
            <OrderActionButtons order={order} actions={footerActions} className="flex-1" />
          </ActionBar>
        )
      }
    >
      <ScrollBody onRefresh={refetchMoneyQueries}>
        <ItemCard order={order} />
        <NextStepBanner order={order} />
        <BookingAddressCard order={order} />
        {order.dispute && <DisputeCard dispute={order.dispute} order={order} />}
        <Card>
          <Timeline steps={createTimelineSteps(order.timeline, { order, viewerRole: order.role })} />
        </Card>
        <OrderPriceCard order={order} />
        <OrderFactsCard order={order} />
        <OrderReviewCards order={order} />
        {order.role === 'buyer' && order.status === 'paid' && <CancellationNote terms={order} />}
        {otherActions.length > 0 && <OrderActionButtons order={order} actions={otherActions} size="medium" />}
      </ScrollBody>
    </Screen>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  return (
    <QueryScreen
      title="Order"
      query={useOrderQuery(route.params.orderId)}
      notFoundTitle="This order isn't available"
    >
      {(order) => <OrderContent order={order} />}
    </QueryScreen>
  );
}
