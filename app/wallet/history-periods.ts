import moment from 'moment';

/** Returns the heading of the history group that holds `timestamp`: "This week", "Last week" or "May 2027". */
export function formatHistoryPeriod(timestamp: string, now = new Date()): string {
  const time = moment(timestamp);
  const weekStart = moment(now).startOf('isoWeek');
  if (time.isSameOrAfter(weekStart)) return 'This week';
  if (time.isSameOrAfter(weekStart.clone().subtract(1, 'week'))) return 'Last week';
  return time.format('MMMM YYYY');
}
