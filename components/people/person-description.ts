import type { Person } from '@/lib/api/generated';

/** "22–30", "22", "18+" or "up to 25". At least one end must be set. */
export function formatAgeRange(min: number | null, max: number | null): string {
  if (min === null) return `up to ${max}`;
  if (max === null) return `${min}+`;
  return min === max ? String(min) : `${min}–${max}`;
}

/** "Artist · Mumbai", or "Company · Vendor · Mumbai". */
export function describePerson({ accountType, role, city }: Person): string {
  return [accountType === 'company' && 'Company', role, city].filter(Boolean).join(' · ');
}

/** "Plays 22–30", or null without a range. */
export function describePlayingAge(min: number | null, max: number | null): string | null {
  return min === null && max === null ? null : `Plays ${formatAgeRange(min, max)}`;
}

export function listPersonLabels({ disciplines, skills }: Person): string[] {
  return [...new Set([...disciplines, ...skills])];
}
