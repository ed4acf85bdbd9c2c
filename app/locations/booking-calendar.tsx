import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { OrderCard } from '@/app/orders/order-card';
import { QueryView } from '@/components/query-view';
import { Note } from '@/components/ui/banner';
import { Calendar } from '@/components/ui/calendar';
import { Card } from '@/components/ui/card';
import { ScrollBody } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section';
import { SkeletonThumbnailCards } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { OrderSummary } from '@/lib/api/generated';
import { listOrderCalendarInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDate, getMonthRange, getTodayDate, listDates } from '@/lib/format/dates';
import { cursorPagination, flattenPages } from '@/lib/query/pagination';

const PAGE_SIZE = 50;

function listBookedDates({ startDate, endDate }: OrderSummary): string[] {
  return startDate && endDate ? listDates({ startDate, endDate }) : [];
}

/** The owner's bookings, a month at a time. Tapping a date narrows the list to it. */
export function BookingCalendar() {
  const [monthRange, setMonthRange] = useState(() => getMonthRange(getTodayDate()));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const bookingsQuery = useInfiniteQuery({
    ...listOrderCalendarInfiniteOptions({
      query: { ...monthRange, targetType: 'location', limit: PAGE_SIZE },
    }),
    ...cursorPagination,
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = bookingsQuery;
  const bookings = flattenPages(bookingsQuery.data);
  const listedBookings = bookings.filter(
    (order) => !selectedDate || listBookedDates(order).includes(selectedDate),
  );

  // A date without a mark must be free, so the whole month is loaded.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  function changeMonth(firstDate: string): void {
    setMonthRange(getMonthRange(firstDate));
    setSelectedDate(null);
  }

  return (
    <ScrollBody onRefresh={bookingsQuery.refetch}>
      <Card isPadded={false} className="px-2 py-1">
        <Calendar
          mode="single"
          value={selectedDate}
          onChange={setSelectedDate}
          bookedDates={bookings.flatMap(listBookedDates)}
          onMonthChange={changeMonth}
        />
      </Card>
      <Note icon="calendar-outline" message="To block dates, edit the location in My locations." />
      <SectionHeader
        title={selectedDate ? `Bookings on ${formatDate(selectedDate)}` : 'Bookings'}
        action={selectedDate ? { label: 'Whole month', onPress: () => setSelectedDate(null) } : undefined}
      />
      <QueryView query={bookingsQuery} skeleton={<SkeletonThumbnailCards count={2} className="" />}>
        {() => (
          <>
            {listedBookings.map((order) => (
              <OrderCard key={order.id} order={order} />
            ))}
            {listedBookings.length === 0 && (
              <Text tone="muted">{`Nothing is booked ${selectedDate ? 'on this day' : 'in this month'}.`}</Text>
            )}
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
