import { useState } from 'react';

import { pluralize } from '@/lib/format/counts';
import { countDays, formatDate, formatDateRange, type DateRange } from '@/lib/format/dates';

import { Button } from './button';
import { Calendar, type CalendarLimits } from './calendar';
import { toDateRange, type DateRangeSelection } from './calendar-selection';
import { PickerField, type PickerOptions } from './picker-field';
import { Sheet } from './sheet';
import { Text } from './text';

type DateFieldProps = PickerOptions &
  CalendarLimits & { value: string | null | undefined; onChange: (date: string) => void };

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  unavailableDates,
  ...pickerProps
}: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        placeholder="Choose a date"
        {...pickerProps}
        icon="calendar-outline"
        valueText={value ? formatDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={pickerProps.label} onClose={() => setIsOpen(false)}>
        <Calendar
          mode="single"
          value={value || null}
          onChange={handleChange}
          {...{ minDate, maxDate, unavailableDates }}
        />
      </Sheet>
    </>
  );
}

type DateRangeProps = CalendarLimits & {
  value: DateRange | null | undefined;
  onChange: (range: DateRange) => void;
  canSpanUnavailable?: boolean;
};

type DateRangeSheetProps = DateRangeProps & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  onClear?: () => void;
};

function describeRange(range: DateRange): string {
  return `${formatDateRange(range)} · ${pluralize(countDays(range), 'day')}`;
}

/** The sheet of a DateRangeField, for a chip or button that opens it. */
export function DateRangeSheet({
  isOpen,
  onClose,
  title,
  value,
  onChange,
  onClear,
  ...calendarProps
}: DateRangeSheetProps) {
  const [draft, setDraft] = useState<DateRangeSelection | null>(null);
  const selection = draft ?? value ?? null;
  const range = selection && toDateRange(selection);

  function handleSave(): void {
    onClose();
    if (range) onChange(range);
  }

  function handleClear(): void {
    onClose();
    onClear?.();
  }

  return (
    <Sheet
      {...{ isOpen, onClose, title }}
      onDismissed={() => setDraft(null)}
      className="gap-1 px-4"
      footer={
        <>
          {onClear && <Button label="Clear" variant="secondary" onPress={handleClear} className="flex-1" />}
          <Button label="Save dates" isDisabled={!range} onPress={handleSave} className="flex-[2]" />
        </>
      }
    >
      <Text tone="muted" aria-live="polite">
        {range ? describeRange(range) : 'Choose the first and last day.'}
      </Text>
      <Calendar mode="range" value={selection} onChange={setDraft} {...calendarProps} />
    </Sheet>
  );
}

export function DateRangeField({
  value,
  onChange,
  minDate,
  maxDate,
  unavailableDates,
  canSpanUnavailable,
  ...pickerProps
}: PickerOptions & DateRangeProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        placeholder="Choose dates"
        {...pickerProps}
        icon="calendar-outline"
        valueText={value ? describeRange(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <DateRangeSheet
        isOpen={isOpen}
        title={pickerProps.label}
        onClose={() => setIsOpen(false)}
        {...{ value, onChange, minDate, maxDate, unavailableDates, canSpanUnavailable }}
      />
    </>
  );
}
