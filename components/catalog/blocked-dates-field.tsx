import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Calendar } from '@/components/ui/calendar';
import { PickerField } from '@/components/ui/picker-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { AvailabilityCalendar } from '@/lib/api/generated';
import { addDays, formatDate, getTodayDate } from '@/lib/format/dates';

const MAX_DAYS_AHEAD = 730;
const LISTED_DATE_COUNT = 3;

type BlockedDatesFieldProps = {
  value: string[];
  onChange: (dates: string[]) => void;
  error?: string;
  /** The saved item's calendar. Its booked dates cannot be blocked. */
  calendar?: AvailabilityCalendar;
};

function describeDates(dates: string[]): string | undefined {
  if (dates.length === 0) return undefined;
  const listedDates = dates.slice(0, LISTED_DATE_COUNT).map((date) => formatDate(date));
  const otherCount = dates.length - listedDates.length;
  return `${listedDates.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

export function BlockedDatesField({ value, onChange, error, calendar }: BlockedDatesFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const today = calendar?.today ?? getTodayDate();
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <PickerField
        label="Blocked dates"
        placeholder="None"
        hint="Nobody can request these dates."
        icon="calendar-outline"
        error={error}
        valueText={describeDates(value)}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      <Sheet
        title="Blocked dates"
        isOpen={isOpen}
        onClose={closeSheet}
        className="gap-1 px-4"
        footer={<Button label="Done" onPress={closeSheet} className="flex-1" />}
      >
        <Calendar
          mode="multiple"
          value={value}
          onChange={onChange}
          minDate={today}
          maxDate={addDays(today, MAX_DAYS_AHEAD)}
          unavailableDates={calendar?.bookedDates.filter((date) => !value.includes(date))}
        />
        <Text variant="secondary" tone="muted" className="px-2">
          Tap a date to block it, and again to free it.
        </Text>
      </Sheet>
    </>
  );
}
