import { View } from 'react-native';

import { PriceSummary } from '@/components/catalog/price';
import { Note } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Stars } from '@/components/ui/rating';
import { Divider } from '@/components/ui/section';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/hooks/use-money-format';
import type { Order, OrderDetail, OrderStatus } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

type NoteProps = Parameters<typeof Note>[0];

const UNPAID_NOTE: NoteProps = { icon: 'wallet-outline', message: 'Not paid yet' };
const HELD_NOTE: NoteProps = {
  icon: 'lock-closed',
  tone: 'success',
  message: 'Held until the order is completed',
};
const UNCHARGED_NOTE: NoteProps = { icon: 'close-circle-outline', message: 'Nothing was charged' };

const MONEY_NOTES: Record<OrderStatus, NoteProps> = {
  requested: UNPAID_NOTE,
  accepted: UNPAID_NOTE,
  paid: HELD_NOTE,
  in_progress: HELD_NOTE,
  completed: { icon: 'checkmark-circle', tone: 'success', message: "Released to the seller's wallet" },
  disputed: { icon: 'lock-closed', tone: 'warning', message: 'Frozen until a moderator decides' },
  refunded: { icon: 'return-up-back', message: "Refunded in full to the buyer's wallet" },
  cancelled: UNCHARGED_NOTE,
  declined: UNCHARGED_NOTE,
};

export function OrderPriceCard({ order }: { order: OrderDetail }) {
  const formatAmount = useMoneyFormat();
  const showsPayout =
    order.role === 'seller' && !['refunded', 'cancelled', 'declined'].includes(order.status);
  return (
    <Card className="gap-1.5">
      <PriceSummary quote={order} />
      {showsPayout && (
        <>
          <Divider />
          <SummaryRow label="You receive" value={formatAmount(order.amountMinor)} tone="success" isTotal />
        </>
      )}
      <Note {...MONEY_NOTES[order.status]} />
    </Card>
  );
}

export function OrderFact({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Text variant="secondary" tone="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

/** Returns a label and a value for each term that the buyer chose or agreed to. */
export function listOrderFacts(order: Order): { label: string; value: string }[] {
  const facts = {
    Handover: order.fulfillment === 'pickup' && 'Pickup, at a time and place agreed in chat',
    'Deliver to': order.deliveryAddress,
    'Delivery time': order.deliveryDays !== null && pluralize(order.deliveryDays, 'day'),
    Purpose: order.purpose,
    'Crew size': order.crewSize?.toString(),
    [`Note from ${order.buyer.displayName}`]: order.note,
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function OrderFactsCard({ order }: { order: Order }) {
  const facts = listOrderFacts(order);
  if (facts.length === 0) return null;
  return (
    <Card className="gap-3">
      {facts.map((fact) => (
        <OrderFact key={fact.label} {...fact} />
      ))}
    </Card>
  );
}

export function OrderReviewCards({ order }: { order: OrderDetail }) {
  return order.reviews.map(({ authorRole, stars, text }) => (
    <Card key={authorRole} className="gap-1.5">
      <Text weight="semibold">
        {authorRole === order.role ? 'Your review' : `${order[authorRole].displayName}'s review`}
      </Text>
      <Stars value={stars} size={16} />
      {text ? <Text>{text}</Text> : null}
    </Card>
  ));
}
