import type { ScreenProps } from '@/app/navigation/routes';
import { findOrderProjectLink } from '@/app/projects/project-queries';
import { QueryScreen } from '@/components/query-screen';
import { StatusPill } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ActionBar, Screen, ScrollBody } from '@/components/ui/screen';
import { Divider } from '@/components/ui/section';
import { Timeline } from '@/components/ui/timeline';
import { UserRow } from '@/components/user-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentAccount } from '@/hooks/use-current-user';
import type { ProjectLink } from '@/hooks/use-project-link';
import { useTimeLeft } from '@/hooks/use-time-left';
import type { OrderAction, OrderDetail } from '@/lib/api/generated';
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

function useOpenItem({ targetType, targetId }: OrderDetail): (projectLink?: ProjectLink) => void {
  const navigation = useAppNavigation();
  return (projectLink) => {
    if (targetType === 'listing') navigation.push('ListingDetail', { listingId: targetId, ...projectLink });
    else navigation.push('LocationDetail', { locationId: targetId, ...projectLink });
  };
}

/** A suspended or deleting user can open neither the item, a profile nor a chat. */
function ItemCard({ order }: { order: OrderDetail }) {
  const navigation = useAppNavigation();
  const isActive = useCurrentAccount().status === 'active';
  const counterpart = getCounterpart(order);
  const terms = formatOrderTerms(order);
  const openItem = useOpenItem(order);

  if (!isActive) {
    return (
      <Card>
        <OrderItemRow item={order} subtitle={terms} counterpart={counterpart} />
      </Card>
    );
  }
  return (
    <Card className="gap-3">
      <OrderItemRow item={order} subtitle={terms} onPress={() => openItem()} />
      <Divider />
      <UserRow
        user={counterpart}
        subtitle="See profile and reviews"
        className=""
        trailing={
          <IconButton
            icon="chatbubble-outline"
            accessibilityLabel={`Message ${counterpart.displayName}`}
            onPress={() => navigation.navigate('Thread', { userId: counterpart.id })}
          />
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

function OrderFooter({ order, actions }: { order: OrderDetail; actions: OrderAction[] }) {
  const openItem = useOpenItem(order);
  const isActive = useCurrentAccount().status === 'active';
  const isUnbooked = order.startDate !== null && ['declined', 'cancelled'].includes(order.status);
  if (isUnbooked && isActive && order.role === 'buyer') {
    return (
      <ActionBar>
        <Button
          label="Choose other dates"
          onPress={() => openItem(findOrderProjectLink(order.id))}
          className="flex-1"
        />
      </ActionBar>
    );
  }
  if (actions.length === 0) return null;
  return (
    <ActionBar>
      <OrderActionButtons order={order} actions={actions} className="flex-1" />
    </ActionBar>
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
      footer={<OrderFooter order={order} actions={footerActions} />}
    >
      <ScrollBody onRefresh={refetchMoneyQueries}>
        <ItemCard order={order} />
        <NextStepBanner order={order} />
        <BookingAddressCard order={order} />
        {order.dispute && <DisputeCard dispute={order.dispute} order={order} />}
        <OrderFactsCard order={order} />
        <Card>
          <Timeline steps={createTimelineSteps(order.timeline, { order, viewerRole: order.role })} />
        </Card>
        <OrderPriceCard order={order} />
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
