import type { DateRange } from '@/lib/format/dates';

/** A range whose `endDate` is null until the second date is chosen. */
export type DateRangeSelection = { startDate: string; endDate: string | null };

/** Returns the selection after a press on `date`. A range that would include one of `barrierDates` restarts. */
export function selectRangeDate(
  selection: DateRangeSelection | null,
  date: string,
  barrierDates: readonly string[],
): DateRangeSelection {
  const newSelection = { startDate: date, endDate: null };
  if (!selection || selection.endDate !== null || date < selection.startDate) return newSelection;
  const { startDate } = selection;
  const spansBarrier = barrierDates.some((barrierDate) => barrierDate > startDate && barrierDate < date);
  return spansBarrier ? newSelection : { startDate, endDate: date };
}

/** Treats a selection without an end as a single day. */
export function toDateRange({ startDate, endDate }: DateRangeSelection): DateRange {
  return { startDate, endDate: endDate ?? startDate };
}
