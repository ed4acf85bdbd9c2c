import { clsx } from 'clsx';
import { View } from 'react-native';

import { formatFullDate, getDayOfMonth, getTodayDate, type DateRange } from '@/lib/format/dates';

import { Pressable } from './pressable';
import { COMPACT_FONT_SCALE, Text } from './text';

export type CalendarDayState = {
  selectedDates: readonly string[];
  range?: DateRange;
  unavailableDates?: readonly string[];
  /** Highlighted, and still selectable. */
  bookedDates?: readonly string[];
  minDate?: string;
  maxDate?: string;
  onDatePress?: (date: string) => void;
};

export function CalendarDay({ date, state }: { date: string; state: CalendarDayState }) {
  const { selectedDates, range, unavailableDates, bookedDates, minDate, maxDate, onDatePress } = state;
  const isSelected = selectedDates.includes(date);
  const isInRange = range !== undefined && date >= range.startDate && date <= range.endDate;
  const isUnavailable = unavailableDates?.includes(date) ?? false;
  const isBooked = bookedDates?.includes(date) ?? false;
  const labelParts = [formatFullDate(date), isUnavailable && 'unavailable', isBooked && 'booked'];
  const isDisabled = isUnavailable || date < (minDate ?? date) || date > (maxDate ?? date);
  return (
    <Pressable
      role={onDatePress ? 'button' : undefined}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected || isInRange}
      disabled={isDisabled}
      onPress={() => onDatePress?.(date)}
      className="h-11 w-full py-1"
    >
      <View
        className={clsx(
          'flex-1',
          isInRange && 'bg-primary/12',
          date === range?.startDate && 'rounded-l-[10px]',
          date === range?.endDate && 'rounded-r-[10px]',
        )}
      >
        <View
          className={clsx(
            'flex-1 items-center justify-center rounded-[10px]',
            isBooked && 'mx-0.5',
            isSelected ? 'bg-primary' : isBooked && 'bg-accent/35',
          )}
        >
          <Text
            variant="label"
            weight={isSelected ? 'bold' : 'medium'}
            tone={isSelected ? 'onPrimary' : 'default'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className={clsx(isUnavailable && 'line-through')}
          >
            {getDayOfMonth(date)}
          </Text>
          {date === getTodayDate() && <View className="absolute bottom-0.5 h-1 w-1 rounded-full bg-accent" />}
        </View>
      </View>
    </Pressable>
  );
}
