import type { Person } from '@/lib/api/generated';

/** "22–30", "22", "18+" or "up to 25". At least one end must be set. */
export function formatAgeRange(min: number | null, max: number | null): string {
  if (min === null) return `up to ${max}`;
  if (max === null) return `${min}+`;
  return min === max ? String(min) : `${min}–${max}`;
}

/** "Artist · Mumbai · Plays 22–30", or "Company · Vendor · Mumbai". */
export function describePerson({ accountType, role, city, ageMin, ageMax }: Person): string {
  const playingAge = ageMin !== null && `Plays ${formatAgeRange(ageMin, ageMax)}`;
  return [accountType === 'company' && 'Company', role, city, playingAge].filter(Boolean).join(' · ');
}

export function listPersonLabels({ disciplines, skills }: Person): string[] {
  return [...new Set([...disciplines, ...skills])];
}
