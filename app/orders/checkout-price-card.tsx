import { PriceSummary } from '@/components/catalog/price';
import { Note } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider, SectionHeader } from '@/components/ui/section';
import type { Order, Quote } from '@/lib/api/generated';

import { CancellationNote } from './cancellation-note';

type CheckoutPriceCardProps = { quote: Quote; terms: Pick<Order, 'kind' | 'freeCancellationEndsAt'> };

export function CheckoutPriceCard({ quote, terms }: CheckoutPriceCardProps) {
  return (
    <Card className="gap-2">
      <SectionHeader title="Price details" />
      <PriceSummary quote={quote} />
      <Divider className="mb-1" />
      <Note icon="lock-closed" tone="success" message="Payment is held until the order is completed" />
      <CancellationNote terms={terms} />
    </Card>
  );
}
