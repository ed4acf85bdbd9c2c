import { formatCompactCount, pluralize } from '@/lib/format/counts';
import { formatDuration } from '@/lib/format/durations';
import { countCharacters, getInitials, normalizeText } from '@/lib/format/text';

test('normalises whitespace, line endings and combining marks', () => {
  expect(normalizeText(' Ame\u0301lia\r\nRao ')).toBe('Am\u00e9lia\nRao');
});

test('counts an emoji and a CRLF as one character each', () => {
  expect(countCharacters('🎬\r\n🎬')).toBe(3);
});

test.each([
  ['Meher Devi Rao', 'MR'],
  ['田中太郎', '田'],
  ['🎬 crew', '🎬C'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [248, '248'],
  [1000, '1k'],
  [1290, '1.2k'],
  [999_999, '999k'],
  [2_500_000, '2.5M'],
])('abbreviates %i as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

test.each([
  [1, '1 review'],
  [2410, '2,410 reviews'],
])('pluralises %i as %s', (count, expected) => {
  expect(pluralize(count, 'review')).toBe(expected);
});

test.each([
  [84_000, '1:24'],
  [59_600, '1:00'],
  [3_723_000, '1:02:03'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
