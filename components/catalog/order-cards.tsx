import { View } from 'react-native';

import { Banner, Note } from '@/components/ui/banner';
import { Calendar } from '@/components/ui/calendar';
import { Card } from '@/components/ui/card';
import { TextAction } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-current-user';
import { formatDateRange } from '@/lib/format/dates';

import { PriceSummary } from './price';
import type { OrderDraft } from './use-order-draft';

function AvailabilityCard({ draft, canOrder }: { draft: OrderDraft; canOrder: boolean }) {
  const hint = canOrder ? 'Tap your first and last day.' : 'Blocked and booked dates are crossed out.';
  return (
    <Card isPadded={false} className="px-2 pt-1">
      {canOrder ? (
        <Calendar
          mode="range"
          value={draft.selection}
          onChange={draft.setSelection}
          {...draft.calendarLimits}
        />
      ) : (
        <Calendar mode="readOnly" {...draft.calendarLimits} />
      )}
      <View className="min-h-11 flex-row items-center gap-2 px-2">
        <Text variant="secondary" tone="muted" className="flex-1">
          {draft.dates ? formatDateRange(draft.dates) : hint}
        </Text>
        {draft.dates && <TextAction label="Clear dates" onPress={() => draft.setSelection(null)} />}
      </View>
    </Card>
  );
}

/** A detail screen's availability calendar, if the item has a day rate, and its total with the fee. */
export function OrderCards({ draft }: { draft: OrderDraft }) {
  const { item, isDated, quote, errorMessage } = draft;
  const canOrder = useCurrentUser().id !== item.ownerId && item.status === 'live';
  return (
    <View className="gap-3">
      {isDated && <AvailabilityCard draft={draft} canOrder={canOrder} />}
      {errorMessage ? (
        <Banner tone="danger" message={errorMessage} />
      ) : (
        <Card className="gap-1.5">
          <PriceSummary quote={quote ?? item.unitQuote} />
          <Note icon="lock-closed" tone="success" message="Payment is held until the order is completed" />
        </Card>
      )}
    </View>
  );
}
