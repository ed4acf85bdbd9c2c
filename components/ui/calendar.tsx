import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';

import { getTodayDate, listMonthWeeks } from '@/lib/format/dates';

import { CalendarDay, type CalendarDayState } from './calendar-day';
import { selectRangeDate, toDateRange, type DateRangeSelection } from './calendar-selection';
import { IconButton } from './icon-button';
import { toggleValue } from './option';
import { COMPACT_FONT_SCALE, Text } from './text';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONTH_FORMAT = 'YYYY-MM';

/** Every date is a 'YYYY-MM-DD' string and is never converted between time zones. */
export type CalendarLimits = Pick<CalendarDayState, 'minDate' | 'maxDate' | 'unavailableDates'>;

type SingleSelection = { mode: 'single'; value: string | null; onChange: (date: string) => void };
type MultipleSelection = { mode: 'multiple'; value: readonly string[]; onChange: (dates: string[]) => void };
type RangeSelection = {
  mode: 'range';
  value: DateRangeSelection | null;
  onChange: (selection: DateRangeSelection) => void;
  canSpanUnavailable?: boolean;
};

type CalendarProps = CalendarLimits &
  Pick<CalendarDayState, 'bookedDates'> & {
    /** Receives the first date of the month that is turned to. */
    onMonthChange?: (firstDate: string) => void;
  } & (SingleSelection | MultipleSelection | RangeSelection | { mode: 'readOnly' });

function getSelectionState(props: CalendarProps): CalendarDayState {
  switch (props.mode) {
    case 'readOnly':
      return { selectedDates: [] };
    case 'single':
      return { selectedDates: props.value ? [props.value] : [], onDatePress: props.onChange };
    case 'multiple':
      return {
        selectedDates: props.value,
        onDatePress: (date) => props.onChange(toggleValue(props.value, date).sort()),
      };
    case 'range': {
      const range = props.value ? toDateRange(props.value) : undefined;
      const barrierDates = props.canSpanUnavailable ? [] : (props.unavailableDates ?? []);
      return {
        range,
        selectedDates: range ? [range.startDate, range.endDate] : [],
        onDatePress: (date) => props.onChange(selectRangeDate(props.value, date, barrierDates)),
      };
    }
  }
}

function getMonth(date: string): string {
  return date.slice(0, MONTH_FORMAT.length);
}

export function Calendar(props: CalendarProps) {
  const { minDate, maxDate, unavailableDates, bookedDates } = props;
  const selectionState = getSelectionState(props);
  const dayState = { ...selectionState, minDate, maxDate, unavailableDates, bookedDates };
  const [month, setMonth] = useState(() => {
    const selectedDate = props.mode === 'multiple' ? undefined : selectionState.selectedDates[0];
    const today = getTodayDate();
    return getMonth(selectedDate ?? (minDate && minDate > today ? minDate : today));
  });

  function addMonths(monthCount: number): void {
    const newMonth = moment.utc(month, MONTH_FORMAT).add(monthCount, 'months').format(MONTH_FORMAT);
    setMonth(newMonth);
    props.onMonthChange?.(`${newMonth}-01`);
  }

  return (
    <View>
      <View className="flex-row items-center">
        <Text variant="cardTitle" role="heading" aria-live="polite" className="flex-1 pl-2">
          {moment.utc(month, MONTH_FORMAT).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous month"
          variant="plain"
          isDisabled={minDate !== undefined && month <= getMonth(minDate)}
          onPress={() => addMonths(-1)}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next month"
          variant="plain"
          isDisabled={maxDate !== undefined && month >= getMonth(maxDate)}
          onPress={() => addMonths(1)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="small"
            weight="semibold"
            tone="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1 text-center"
          >
            {initial}
          </Text>
        ))}
      </View>
      {listMonthWeeks(`${month}-01`).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} className="flex-1">
              {date && <CalendarDay key={date} date={date} state={dayState} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
