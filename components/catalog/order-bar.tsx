import { useState } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { DateRangeSheet } from '@/components/ui/date-field';
import { ActionBar } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useProjectLink } from '@/hooks/use-project-link';
import { pluralize } from '@/lib/format/counts';
import { formatDateRange } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';

import { ItemPrice } from './price';
import type { OrderDraft } from './use-order-draft';

function OrderTotal({ draft: { item, dates, quote, errorMessage } }: { draft: OrderDraft }) {
  const currency = useCurrency();
  if (!quote) {
    return (
      <>
        <ItemPrice item={item} variant="cardTitle" />
        <Text variant="caption" tone={errorMessage ? 'danger' : 'muted'}>
          {errorMessage ?? (dates ? formatDateRange(dates) : 'Plus a 5% fee')}
        </Text>
      </>
    );
  }
  return (
    <>
      <Text variant="cardTitle" isTabular>
        {formatMoney(quote.totalMinor, currency)}
      </Text>
      <Text variant="caption" tone="muted">
        {quote.dayCount === null ? '5% fee included' : `${pluralize(quote.dayCount, 'day')}, 5% fee included`}
      </Text>
    </>
  );
}

type OrderBarProps = {
  draft: OrderDraft;
  /** The action that opens Checkout, such as "Rent". */
  label: string;
  isDisabled?: boolean;
  onEdit: () => void;
};

/** A detail screen's footer: the total, and the buyer's or the owner's next step. */
export function OrderBar({ draft, label, isDisabled = false, onEdit }: OrderBarProps) {
  const navigation = useAppNavigation();
  const projectLink = useProjectLink();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { item, dates } = draft;
  const isOwner = useCurrentUser().id === item.ownerId;

  function getButtonProps(): ButtonProps {
    if (isOwner) return { label: item.status === 'rejected' ? 'Edit and resubmit' : 'Edit', onPress: onEdit };
    const buyerProps = { variant: 'accent', isDisabled: isDisabled || item.status !== 'live' } as const;
    if (draft.isDated && (!dates || draft.errorMessage)) {
      return { ...buyerProps, label: 'Choose dates', onPress: () => setIsChoosingDates(true) };
    }
    const params = { targetType: item.itemType, targetId: item.id, ...dates, ...projectLink };
    return { ...buyerProps, label, onPress: () => navigation.navigate('Checkout', params) };
  }

  return (
    <ActionBar>
      <View aria-live="polite" className="flex-1 justify-center">
        <OrderTotal draft={draft} />
      </View>
      <Button {...getButtonProps()} className="flex-1" />
      <DateRangeSheet
        title="Choose dates"
        isOpen={isChoosingDates}
        onClose={() => setIsChoosingDates(false)}
        value={dates}
        onChange={draft.setSelection}
        {...draft.calendarLimits}
      />
    </ActionBar>
  );
}
