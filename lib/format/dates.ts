import moment, { type Moment } from 'moment';

import { pluralize } from './counts';

// A `date` is a 'YYYY-MM-DD' calendar day and is never shifted between time zones.
// A `timestamp` is an ISO 8601 instant and is shown in the device's time zone.

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

/** Both dates are included. */
export type DateRange = { startDate: string; endDate: string };

function parseDate(date: string): Moment {
  return moment.utc(date, DATE_FORMAT);
}

function formatDayAndMonth(day: Moment, now: Date): string {
  return day.format(day.year() === now.getFullYear() ? 'D MMM' : 'D MMM YYYY');
}

/** Returns the device's calendar day at `timestamp`. */
export function toLocalDate(timestamp: string | Date): string {
  return moment(timestamp).format(DATE_FORMAT);
}

export function getTodayDate(now = new Date()): string {
  return toLocalDate(now);
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the first and last date of the month of `date`. */
export function getMonthRange(date: string): DateRange {
  const day = parseDate(date);
  return {
    startDate: day.startOf('month').format(DATE_FORMAT),
    endDate: day.endOf('month').format(DATE_FORMAT),
  };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days') + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

export function getDayOfMonth(date: string): number {
  return parseDate(date).date();
}

/** Returns the month of `date` as weeks from Monday to Sunday, with null for each day of another month. */
export function listMonthWeeks(date: string): (string | null)[][] {
  const monthRange = getMonthRange(date);
  const dates = listDates(monthRange);
  const leadingDayCount = parseDate(monthRange.startDate).isoWeekday() - 1;
  const weekCount = Math.ceil((leadingDayCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount] ?? null,
    ),
  );
}

/** "12 Jun", with the year when it is not the current one. */
export function formatDate(date: string, now = new Date()): string {
  return formatDayAndMonth(parseDate(date), now);
}

/** "Thursday 10 June 2027". */
export function formatFullDate(date: string): string {
  return parseDate(date).format('dddd D MMMM YYYY');
}

/** "9–11 Jun" or "30 Jun – 2 Jul". */
export function formatDateRange({ startDate, endDate }: DateRange, now = new Date()): string {
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  const endText = formatDayAndMonth(end, now);
  if (startDate === endDate) return endText;
  if (start.isSame(end, 'month')) return `${start.date()}–${endText}`;
  if (start.isSame(end, 'year')) return `${start.format('D MMM')} – ${endText}`;
  return `${start.format('D MMM YYYY')} – ${end.format('D MMM YYYY')}`;
}

/** "10:12". */
export function formatTime(timestamp: string): string {
  return moment(timestamp).format('HH:mm');
}

/** "6 Jun, 10:12". */
export function formatDateTime(timestamp: string, now = new Date()): string {
  return `${formatDayAndMonth(moment(timestamp), now)}, ${formatTime(timestamp)}`;
}

/** "now", "5m", "2h" or "3d", and the date after a week. */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const elapsed = moment.duration(moment(now).diff(timestamp));
  if (elapsed.asMinutes() < 1) return 'now';
  if (elapsed.asHours() < 1) return `${Math.floor(elapsed.asMinutes())}m`;
  if (elapsed.asDays() < 1) return `${Math.floor(elapsed.asHours())}h`;
  if (elapsed.asDays() < 7) return `${Math.floor(elapsed.asDays())}d`;
  return formatDayAndMonth(moment(timestamp), now);
}

/** "Today", "Yesterday", the weekday within a week, and otherwise the date. */
export function formatDaySeparator(timestamp: string, now = new Date()): string {
  const date = toLocalDate(timestamp);
  const elapsedDays = countDays({ startDate: date, endDate: getTodayDate(now) }) - 1;
  if (elapsedDays === 0) return 'Today';
  if (elapsedDays === 1) return 'Yesterday';
  return elapsedDays > 1 && elapsedDays < 7 ? parseDate(date).format('dddd') : formatDate(date, now);
}

/** "3 days left", "47 hours left" or "5 minutes left"; null once `timestamp` has passed. */
export function formatTimeLeft(timestamp: string, now = new Date()): string | null {
  const remaining = moment.duration(moment(timestamp).diff(now));
  if (remaining.asMilliseconds() <= 0) return null;
  if (remaining.asHours() < 1) return `${pluralize(Math.ceil(remaining.asMinutes()), 'minute')} left`;
  if (remaining.asHours() < 48) return `${pluralize(Math.floor(remaining.asHours()), 'hour')} left`;
  return `${pluralize(Math.floor(remaining.asDays()), 'day')} left`;
}
