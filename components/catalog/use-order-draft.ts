import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { CalendarLimits } from '@/components/ui/calendar';
import { type DateRangeSelection, toDateRange } from '@/components/ui/calendar-selection';
import type { AvailabilityCalendar, CatalogItem, Quote } from '@/lib/api/generated';
import { getCatalogQuoteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getErrorMessage, OFFLINE_MESSAGE } from '@/lib/api/error-messages';
import type { DateRange } from '@/lib/format/dates';

/** The dates chosen on a detail screen, and what the server would charge for them. */
export type OrderDraft = {
  item: CatalogItem;
  isDated: boolean;
  calendarLimits: CalendarLimits;
  selection: DateRangeSelection | null;
  setSelection: (selection: DateRangeSelection | null) => void;
  dates: DateRange | undefined;
  /** Undefined for a dated item until its dates are chosen and priced. */
  quote: Quote | undefined;
  errorMessage: string | undefined;
};

export function useOrderDraft(
  item: CatalogItem & { calendar: AvailabilityCalendar },
  { startDate, endDate }: Partial<DateRange> = {},
): OrderDraft {
  const [selection, setSelection] = useState<DateRangeSelection | null>(
    startDate && endDate ? { startDate, endDate } : null,
  );
  const isDated = item.ratePerDayMinor !== null;
  const dates = isDated && selection ? toDateRange(selection) : undefined;
  const quoteQuery = useQuery({
    ...getCatalogQuoteOptions({ path: { itemId: item.id }, query: dates }),
    enabled: dates !== undefined && item.status === 'live',
    staleTime: 0,
  });
  const { today, blockedDates, bookedDates } = item.calendar;
  const datedQuote = quoteQuery.isError ? undefined : quoteQuery.data;

  function getQuoteErrorMessage(): string | undefined {
    if (quoteQuery.isError) return getErrorMessage(quoteQuery.error);
    return quoteQuery.isPaused && !datedQuote ? OFFLINE_MESSAGE : undefined;
  }

  return {
    item,
    isDated,
    calendarLimits: { minDate: today, unavailableDates: [...blockedDates, ...bookedDates] },
    selection,
    setSelection,
    dates,
    quote: isDated ? datedQuote : item.unitQuote,
    errorMessage: getQuoteErrorMessage(),
  };
}
