import { getNumberFormat, getNumberLocale } from './locale';

const COMPACT_UNITS = [
  { size: 1_000_000_000, suffix: 'B' },
  { size: 1_000_000, suffix: 'M' },
  { size: 1_000, suffix: 'k' },
];

/** 2410 becomes "2,410". */
export function formatCount(count: number): string {
  return getNumberFormat(getNumberLocale().languageTag).format(count);
}

/** 1290 becomes "1.2k". Rounds down, so a count is never overstated. */
export function formatCompactCount(count: number): string {
  const unit = COMPACT_UNITS.find(({ size }) => count >= size);
  if (!unit) return formatCount(count);
  const tenths = Math.floor((count * 10) / unit.size);
  return `${formatCount(tenths >= 100 ? Math.floor(tenths / 10) : tenths / 10)}${unit.suffix}`;
}

/** Returns the count with its noun: "1 review", "2,410 reviews". */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
