import type { AgeRange } from '@/components/ui/age-range-field';
import type { AccountType, City, SearchPeopleData, UserRole } from '@/lib/api/generated';

import { describePlayingAge } from './person-description';

export type PeopleFilters = {
  role: UserRole | null;
  accountType: AccountType | null;
  /** At most one. */
  disciplines: string[];
  skills: string[];
  /** At most one. */
  languages: string[];
  ageRange: AgeRange;
  city: Pick<City, 'id' | 'name'> | null;
  isVerified: boolean;
};

export const EMPTY_PEOPLE_FILTERS: PeopleFilters = {
  role: null,
  accountType: null,
  disciplines: [],
  skills: [],
  languages: [],
  ageRange: { min: null, max: null },
  city: null,
  isVerified: false,
};

export function buildPeopleQuery(query: string, filters: PeopleFilters): SearchPeopleData['query'] {
  return {
    query: query || undefined,
    role: filters.role ?? undefined,
    accountType: filters.accountType ?? undefined,
    discipline: filters.disciplines[0],
    skills: filters.skills.length > 0 ? filters.skills : undefined,
    language: filters.languages[0],
    ageMin: filters.ageRange.min ?? undefined,
    ageMax: filters.ageRange.max ?? undefined,
    cityId: filters.city?.id,
    verified: filters.isVerified || undefined,
  };
}

type ActiveFilter = { key: string; label: string; removal: Partial<PeopleFilters> };

/** Lists the filters that are set, each with the change that removes it. */
export function listActiveFilters(filters: PeopleFilters): ActiveFilter[] {
  const { role, accountType, ageRange, city, isVerified } = filters;
  const activeFilters: ActiveFilter[] = [];

  function addFilter(field: keyof PeopleFilters, label: string): void {
    activeFilters.push({ key: field, label, removal: { [field]: EMPTY_PEOPLE_FILTERS[field] } });
  }

  if (role) addFilter('role', role);
  for (const field of ['disciplines', 'skills', 'languages'] as const) {
    for (const label of filters[field]) {
      const removal = { [field]: filters[field].filter((other) => other !== label) };
      activeFilters.push({ key: `${field}:${label}`, label, removal });
    }
  }
  const playingAge = describePlayingAge(ageRange.min, ageRange.max);
  if (playingAge) addFilter('ageRange', playingAge);
  if (city) addFilter('city', city.name);
  if (accountType) addFilter('accountType', accountType === 'company' ? 'Company' : 'Person');
  if (isVerified) addFilter('isVerified', 'Verified');
  return activeFilters;
}
