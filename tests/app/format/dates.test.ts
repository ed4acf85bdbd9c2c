import {
  countDays,
  formatDateRange,
  formatDateTime,
  formatDaySeparator,
  formatRelativeTime,
  formatTimeLeft,
  listMonthWeeks,
} from '@/lib/format/dates';

// Timestamps without an offset are local, so the results are equal in every time zone.
const NOW = new Date('2027-06-09T12:00:00');

test.each([
  ['2027-06-09T12:00:20', 'now'],
  ['2027-06-09T11:55:00', '5m'],
  ['2027-06-09T09:30:00', '2h'],
  ['2027-06-06T10:00:00', '3d'],
  ['2026-12-24T10:00:00', '24 Dec 2026'],
])('formats the age of %s as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

test('formats a timestamp with its day and time', () => {
  expect(formatDateTime('2027-06-06T10:12:00', NOW)).toBe('6 Jun, 10:12');
});

test.each([
  ['2027-06-09', '2027-06-09', '9 Jun'],
  ['2027-06-09', '2027-06-11', '9–11 Jun'],
  ['2027-06-30', '2027-07-02', '30 Jun – 2 Jul'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
])('formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, NOW)).toBe(expected);
});

test('counts both ends of a range that spans a daylight saving change', () => {
  expect(countDays({ startDate: '2027-03-13', endDate: '2027-03-15' })).toBe(3);
});

test.each([
  ['2027-06-09T00:01:00', 'Today'],
  ['2027-06-08T23:59:00', 'Yesterday'],
  ['2027-06-07T08:00:00', 'Monday'],
  ['2027-06-02T08:00:00', '2 Jun'],
])('labels the day of %s as %s', (timestamp, expected) => {
  expect(formatDaySeparator(timestamp, NOW)).toBe(expected);
});

test.each([
  ['2027-06-09T12:00:00', null],
  ['2027-06-09T12:00:30', '1 minute left'],
  ['2027-06-11T11:00:00', '47 hours left'],
  ['2027-06-12T13:00:00', '3 days left'],
])('formats the time until %s as %p', (timestamp, expected) => {
  expect(formatTimeLeft(timestamp, NOW)).toBe(expected);
});

test('a month is padded to weeks from Monday to Sunday', () => {
  const weeks = listMonthWeeks('2027-08-15');

  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  expect(weeks[5]).toEqual(['2027-08-30', '2027-08-31', null, null, null, null, null]);
});
